import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BagTagPaper,
  BottomSheet,
  Button,
  IconButton,
  Row,
  Text,
  type SheetProps,
} from '../../components';
import {useAdapters, useTheme} from '../../context';
import {buildBagTag} from '../../services/receipt/buildBagTag';
import type {ReceiptSource} from '../../services/receipt/ReceiptSource';
import {SharePaperSheet} from '../printer/SharePaperSheet';

const MAX_COPY_COUNT = 20;

interface BagTagSheetProps extends SheetProps {
  source: ReceiptSource;
  onPrint: (copyCount: number) => unknown;
}

export function BagTagSheet({
  source,
  onPrint,
  ...sheetProps
}: BagTagSheetProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {printer} = useAdapters();
  const [copyCount, setCopyCount] = useState(1);
  const title = t('receipt.tags.title');
  const tag = buildBagTag(source);

  if (!printer.isSupported) {
    return (
      <SharePaperSheet
        {...sheetProps}
        title={title}
        renderPaper={ref => <BagTagPaper ref={ref} tag={tag} />}
      />
    );
  }
  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      footer={
        <>
          <Row>
            <View style={tw`flex-1`}>
              <Text variant="subtitle">{t('receipt.tags.copies')}</Text>
              <Text variant="caption" color="secondaryText">
                {t('receipt.tags.copiesHint')}
              </Text>
            </View>
            <IconButton
              round
              tone="primary"
              icon="minus"
              label={t('receipt.tags.decrease')}
              disabled={copyCount === 1}
              onPress={() => setCopyCount(copyCount - 1)}
            />
            <View aria-live="polite" style={tw`min-w-8`}>
              <Text variant="heading" align="center">
                {copyCount}
              </Text>
            </View>
            <IconButton
              round
              tone="primary"
              icon="plus"
              label={t('receipt.tags.increase')}
              disabled={copyCount === MAX_COPY_COUNT}
              onPress={() => setCopyCount(copyCount + 1)}
            />
          </Row>
          <Button
            icon="printer-outline"
            title={t('receipt.tags.print', {count: copyCount})}
            onPress={() => onPrint(copyCount)}
          />
        </>
      }>
      <BagTagPaper tag={tag} />
    </BottomSheet>
  );
}
