import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Paper} from '../../components';
import {useAdapters} from '../../context';
import {encodeDocument} from '../../services/printing/encode';
import type {PaperDocument} from '../../services/printing/PaperDocument';
import {SharePaperSheet} from './SharePaperSheet';
import {usePrintJobs} from './usePrintJobs';

/** Prints by Bluetooth, or on iOS through the share sheet. Render `printingSheets`. */
export function useDocumentPrinting() {
  const {t} = useTranslation();
  const {printer} = useAdapters();
  const {printJobs, failureSheet} = usePrintJobs();
  const [documentToShare, setDocumentToShare] = useState<PaperDocument>();

  async function printDocument(document: PaperDocument) {
    if (printer.isSupported) {
      await printJobs({
        encode: paperWidth => encodeDocument(document, paperWidth),
      });
    } else {
      setDocumentToShare(document);
    }
  }

  const printingSheets = (
    <>
      {failureSheet}
      <SharePaperSheet
        visible={documentToShare !== undefined}
        title={t('common.print')}
        renderPaper={ref =>
          documentToShare && <Paper ref={ref} document={documentToShare} />
        }
        onClose={() => setDocumentToShare(undefined)}
      />
    </>
  );

  return {printDocument, printJobs, printingSheets};
}
