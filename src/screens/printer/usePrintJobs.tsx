import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components';
import {useAdapters} from '../../context';
import type {PaperWidth} from '../../services/printing/PaperWriter';
import {loadPrinterSettings} from '../../services/printing/printerSettings';
import {useServices} from '../../store/hooks';
import {getPrinterErrorCode, type PrintFailure} from './printFailure';
import {PrintFailureSheet} from './PrintFailureSheet';

export interface PrintJob {
  encode(paperWidth: PaperWidth): Uint8Array;
  onPrinted?(): void;
}

interface FailedJobs {
  /** The job that failed, and those that were to follow it. */
  jobs: PrintJob[];
  failure: PrintFailure;
}

/** Sends jobs to the chosen Bluetooth printer. Render `failureSheet`, which offers a retry. */
export function usePrintJobs() {
  const {t} = useTranslation();
  const {printer, recordStorage} = useAdapters();
  const {logger} = useServices();
  const showToast = useToast();
  const isPrinting = useRef(false);
  const [failedJobs, setFailedJobs] = useState<FailedJobs>();

  async function sendJobs(jobs: PrintJob[]): Promise<FailedJobs | undefined> {
    const {device, paperWidth} = loadPrinterSettings(recordStorage);
    if (!device) {
      return {jobs, failure: 'notSelected'};
    }
    for (const [index, job] of jobs.entries()) {
      try {
        await printer.print(device.address, job.encode(paperWidth));
      } catch (error) {
        const failure = getPrinterErrorCode(error);
        logger.warn('print_failed', {failure});
        return {jobs: jobs.slice(index), failure};
      }
      job.onPrinted?.();
    }
    showToast(t('printer.printed'));
    return undefined;
  }

  async function printJobs(...jobs: PrintJob[]) {
    if (isPrinting.current) {
      showToast(t('printer.printing'), 'neutral');
      return;
    }
    isPrinting.current = true;
    setFailedJobs(await sendJobs(jobs));
    isPrinting.current = false;
  }

  const failureSheet = (
    <PrintFailureSheet
      visible={failedJobs !== undefined}
      failure={failedJobs?.failure ?? 'interrupted'}
      onRetry={() => printJobs(...(failedJobs?.jobs ?? []))}
      onClose={() => setFailedJobs(undefined)}
    />
  );

  return {printJobs, failureSheet};
}
