import type {PrinterDevice} from '../../adapters/printer/Printer';
import type {RecordStorage} from '../../adapters/recordStorage/RecordStorage';
import {readJson} from '../storage/readJson';
import {tryWrite, wrapStorageErrors} from '../storage/StorageError';
import type {PaperWidth} from './PaperWriter';

/** These belong to the phone, whoever is signed in. */
export interface PrinterSettings {
  device: PrinterDevice | null;
  paperWidth: PaperWidth;
  printsReceiptAfterSaving: boolean;
  printsTagAfterSaving: boolean;
}

const STORAGE_KEY = 'printing/settings';

const DEFAULT_SETTINGS: PrinterSettings = {
  device: null,
  paperWidth: '58',
  printsReceiptAfterSaving: false,
  printsTagAfterSaving: false,
};

export function loadPrinterSettings(storage: RecordStorage): PrinterSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...readJson<PrinterSettings>(storage, STORAGE_KEY),
  };
}

/** Returns whether the write succeeded. */
export function savePrinterSettings(
  storage: RecordStorage,
  settings: PrinterSettings,
): boolean {
  return tryWrite(() =>
    wrapStorageErrors(storage).setItem(STORAGE_KEY, JSON.stringify(settings)),
  );
}
