import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateRange} from '../../../components';
import {useAdapters, useFormat} from '../../../context';
import {useErrorMessage} from '../../../i18n/useErrorMessage';
import type {ExportKind} from '../../../navigation/types';
import {ApiError} from '../../../services/api/ApiError';
import {useApi} from '../../../store/api/useApi';
import {isDatedKind} from '../kinds';

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const STATUS_ERROR_CODES: Record<number, string> = {
  403: 'forbidden',
  429: 'rate_limited',
};

export type FileFormat = keyof typeof MIME_TYPES;

export interface ExportOptions extends DateRange {
  kind: ExportKind;
  branchId: string | undefined;
  fileFormat: FileFormat;
}

/** Downloads an export to a file and opens the share sheet with it. */
export function useExport() {
  const {t} = useTranslation();
  const {language, today} = useFormat();
  const {fileDownloader, sharing} = useAdapters();
  const api = useApi();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();

  function getFileName({kind, from, to, fileFormat}: ExportOptions) {
    const title = t(`transfer.kind.${kind}`).toLowerCase().replace(/ /g, '-');
    const dates = isDatedKind(kind) ? `${from}_${to}` : today;
    return `kilau_${title}_${dates}.${fileFormat}`;
  }

  async function downloadFile(options: ExportOptions) {
    const {kind, from, to, branchId, fileFormat} = options;
    const scope = isDatedKind(kind) ? {from, to, branch: branchId} : {};
    const request = await api.getAuthorizedRequest('/exports/{kind}', {
      path: {kind},
      query: {format: fileFormat, language, ...scope},
    });
    const result = await fileDownloader
      .download({
        ...request,
        fileName: getFileName(options),
        mimeType: MIME_TYPES[fileFormat],
      })
      .catch((error: unknown) => {
        throw new ApiError('network_error', 0, String(error));
      });
    if (!result.ok) {
      throw new ApiError(
        STATUS_ERROR_CODES[result.statusCode] ?? 'internal_error',
        result.statusCode,
        result.body,
      );
    }
    return result.file;
  }

  async function exportFile(options: ExportOptions) {
    setErrorMessage(undefined);
    try {
      const file = await downloadFile(options);
      // The owner may have left while a large file was downloading.
      if (navigation.isFocused()) {
        await sharing
          .shareFile(file)
          .catch(() => setErrorMessage(t('transfer.export.shareFailed')));
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {exportFile, errorMessage};
}
