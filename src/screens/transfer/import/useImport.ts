import {LIMITS} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickedFile} from '../../../adapters/filePicker/FilePicker';
import {useAdapters} from '../../../context';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import type {ImportKind} from '../../../navigation/types';
import type {ApiResponse} from '../../../services/api/types';
import {useApi} from '../../../store/api/useApi';
import {useAppDispatch} from '../../../store/hooks';
import {syncRequested} from '../../../store/sync/slice';

export type ImportResult =
  | ApiResponse<'post', '/imports/customers'>
  | ApiResponse<'post', '/imports/services'>;

export interface ImportOutcome {
  file: PickedFile;
  result: ImportResult;
  /** False for the preview. */
  isSaved: boolean;
}

/** Long enough to upload the largest file over a weak connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

export function useImport(kind: ImportKind) {
  const {t} = useTranslation();
  const {filePicker} = useAdapters();
  const api = useApi();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isUploading, setIsUploading] = useState(false);

  async function uploadFile(file: PickedFile, isDryRun: boolean) {
    const body = new FormData();
    file.appendTo(body, 'file');
    setErrorMessage(undefined);
    setIsUploading(true);
    try {
      const result = await api.post(`/imports/${kind}`, {
        query: {dryRun: String(isDryRun)},
        body,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
      setOutcome({file, result, isSaved: !isDryRun});
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsUploading(false);
    }
  }

  async function previewFile() {
    const file = await filePicker.pickSpreadsheet().catch(() => {
      setErrorMessage(t('transfer.import.pickFailed'));
      return null;
    });
    if (!file) {
      return;
    }
    // The previous file must not be confirmable once another was picked.
    setOutcome(undefined);
    if ((file.byteCount ?? 0) > LIMITS.importBytes) {
      setErrorMessage(getErrorMessage('import_file_too_large'));
    } else {
      await uploadFile(file, true);
    }
  }

  async function confirmImport(file: PickedFile) {
    await uploadFile(file, false);
    dispatch(syncRequested());
  }

  return {outcome, errorMessage, isUploading, previewFile, confirmImport};
}
