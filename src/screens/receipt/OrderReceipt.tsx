import type {Order} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {IconButton, Paper, PaperActions, Screen} from '../../components';
import {buildReceipt} from '../../services/receipt/buildReceipt';
import {useImageSharing} from '../printer/useImageSharing';
import {useOrderPrinting} from './useOrderPrinting';
import {useReceiptSource} from './useReceiptSource';

export function OrderReceipt({order}: {order: Order}) {
  const {t} = useTranslation();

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
        <PaperActions
          onPrint={printReceipt}
          onShare={handleShare}
          hasShareFailed={hasFailed}
        />
      }>
      <Paper ref={paperRef} document={buildReceipt(source)} />
      {printingSheets}
    </Screen>
  );
}
