import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {PaperDocument} from '../../services/printing/PaperDocument';
import {Text} from '../display/Text';
import {PaperMark, PaperRule} from './PaperParts';
import {PaperQrCode} from './PaperQrCode';
import {PaperSection} from './PaperSection';
import {PaperSheet, type PaperSheetProps} from './PaperSheet';

/** Shows a receipt or another printable document. */
export function Paper({
  ref,
  document,
}: PaperSheetProps & {document: PaperDocument}) {
  const {tw} = useTheme();
  const {title, headerLines, mark, sections, qrCode, footer} = document;
  return (
    <PaperSheet ref={ref}>
      <View style={tw`gap-0.5`}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {headerLines.map((line, index) => (
          <Text
            key={index}
            variant="small"
            color="secondaryText"
            align="center">
            {line}
          </Text>
        ))}
      </View>
      <PaperMark mark={mark} />
      {sections.map((rows, index) => (
        <PaperSection key={index} rows={rows} />
      ))}
      {qrCode || footer ? (
        <>
          <PaperRule />
          <View style={tw`flex-row items-center gap-3 pt-1`}>
            {qrCode && <PaperQrCode content={qrCode.content} size={88} />}
            <View style={tw`flex-1 gap-0.5`}>
              {qrCode && (
                <Text variant="small" weight="bold">
                  {qrCode.caption}
                </Text>
              )}
              {footer ? (
                <Text
                  variant="small"
                  color="secondaryText"
                  align={qrCode ? 'left' : 'center'}>
                  {footer}
                </Text>
              ) : null}
            </View>
          </View>
        </>
      ) : null}
    </PaperSheet>
  );
}
