import type {Order} from '@kilau/domain';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useAdapters} from '../../context';
import {encodeBagTags, encodeDocument} from '../../services/printing/encode';
import {loadPrinterSettings} from '../../services/printing/printerSettings';
import {
  hasPrintedReceipt,
  recordPrintedReceipt,
} from '../../services/printing/printHistory';
import {buildBagTag} from '../../services/receipt/buildBagTag';
import {buildReceipt} from '../../services/receipt/buildReceipt';
import {useDocumentPrinting} from '../printer/useDocumentPrinting';
import type {PrintJob} from '../printer/usePrintJobs';
import {BagTagSheet} from './BagTagSheet';
import {useReceiptSource} from './useReceiptSource';

/** Prints an order's receipt and bag tags, automatically when `isNew` is set. Render `printingSheets`. */
export function useOrderPrinting(order: Order, {isNew = false} = {}) {
  const {printer, recordStorage} = useAdapters();
  const source = useReceiptSource(order);
  const {printDocument, printJobs, printingSheets} = useDocumentPrinting();
  const [isTagSheetVisible, setIsTagSheetVisible] = useState(false);
  const autoPrintedOrderId = useRef<string>(undefined);

  const receiptJob: PrintJob = {
    encode: paperWidth =>
      encodeDocument(
        buildReceipt(source, {
          isCopy: hasPrintedReceipt(recordStorage, order.id),
        }),
        paperWidth,
      ),
    onPrinted: () => recordPrintedReceipt(recordStorage, order.id),
  };
  const createTagJob = (copyCount: number): PrintJob => ({
    encode: paperWidth =>
      encodeBagTags(buildBagTag(source), copyCount, paperWidth),
  });

  const printAfterSaving = useEffectEvent(() => {
    const settings = loadPrinterSettings(recordStorage);
    const jobs = [
      ...(settings.printsReceiptAfterSaving ? [receiptJob] : []),
      ...(settings.printsTagAfterSaving ? [createTagJob(1)] : []),
    ];
    if (jobs.length > 0) {
      printJobs(...jobs);
    }
  });

  useEffect(() => {
    if (isNew && autoPrintedOrderId.current !== order.id) {
      autoPrintedOrderId.current = order.id;
      printAfterSaving();
    }
  }, [isNew, order.id]);

  async function handlePrintTags(copyCount: number) {
    await printJobs(createTagJob(copyCount));
    setIsTagSheetVisible(false);
  }

  return {
    printReceipt: () =>
      printer.isSupported
        ? printJobs(receiptJob)
        : printDocument(buildReceipt(source)),
    openBagTags: () => setIsTagSheetVisible(true),
    printingSheets: (
      <>
        <BagTagSheet
          visible={isTagSheetVisible}
          source={source}
          onPrint={handlePrintTags}
          onClose={() => setIsTagSheetVisible(false)}
        />
        {printingSheets}
      </>
    ),
  };
}
