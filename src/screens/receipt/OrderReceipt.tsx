import type {Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Banner, Button, IconButton, Paper, Row, Screen} from '../../components';
import {useAdapters, useTheme} from '../../context';
import {buildReceipt} from '../../services/receipt/buildReceipt';
import {useImageSharing} from '../printer/useImageSharing';
import {useOrderPrinting} from './useOrderPrinting';
import {useReceiptSource} from './useReceiptSource';

export function OrderReceipt({order}: {order: Order}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {printer} = useAdapters();
  const source = useReceiptSource(order);
  const {paperRef, shareImage, hasFailed} = useImageSharing();
  const {printReceipt, openBagTags, printingSheets} = useOrderPrinting(order);
  const handleShare = () => shareImage(order.orderNumber);

  return (
    <Screen
      title={t('receipt.title')}
      actions={
        <IconButton
          icon="tag-outline"
          label={t('receipt.tags.title')}
          onPress={openBagTags}
        />
      }
      footer={
        <>
          {hasFailed && (
            <Banner tone="danger" message={t('receipt.shareFailed')} />
          )}
          <Row>
            <Button
              variant="secondary"
              icon="printer-outline"
              title={t('common.print')}
              // iOS prints from the share sheet, and the paper is already on this screen.
              onPress={printer.isSupported ? printReceipt : handleShare}
              style={tw`flex-1`}
            />
            <Button
              icon="share-variant-outline"
              title={t('common.share')}
              onPress={handleShare}
              style={tw`flex-1`}
            />
          </Row>
        </>
      }>
      <Paper ref={paperRef} document={buildReceipt(source)} />
      {printingSheets}
    </Screen>
  );
}
