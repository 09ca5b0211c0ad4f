import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {BagTag} from '../../services/printing/PaperDocument';
import {Text} from '../display/Text';
import {PaperMark} from './PaperParts';
import {PaperQrCode} from './PaperQrCode';
import {PaperSection} from './PaperSection';
import {PaperSheet, type PaperSheetProps} from './PaperSheet';

export function BagTagPaper({ref, tag}: PaperSheetProps & {tag: BagTag}) {
  const {tw} = useTheme();
  return (
    <PaperSheet ref={ref}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="display">{tag.shortOrderNumber}</Text>
          <Text variant="title">{tag.customerName}</Text>
          <Text variant="small" color="secondaryText">
            {tag.orderNumber}
          </Text>
        </View>
        <PaperQrCode content={tag.qrCodeContent} size={80} />
      </View>
      <PaperMark mark={tag.mark} />
      <PaperSection rows={tag.services} />
      <PaperSection rows={tag.fields} />
    </PaperSheet>
  );
}
