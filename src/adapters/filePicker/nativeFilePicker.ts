import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type {FilePicker, PickedFile} from './FilePicker';

// Android file providers also label a CSV file as plain text or as a legacy Excel file.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

async function pickFile(): Promise<PickedFile> {
  const [file] = await pick({type: SPREADSHEET_TYPES});
  const name = file.name ?? 'spreadsheet';
  // The file is uploaded twice, for the preview and the import, and the provider's URI may expire in between.
  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return {
    name,
    byteCount: file.size,
    appendTo: (formData, fieldName) =>
      formData.append(fieldName, {
        uri: copy.localUri,
        name,
        type: file.type ?? 'application/octet-stream',
      }),
  };
}

export const nativeFilePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      return await pickFile();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
