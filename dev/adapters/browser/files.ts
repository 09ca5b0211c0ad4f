import {toPng} from 'html-to-image';
import type {ViewCapture} from '../../../src/adapters/viewCapture/ViewCapture';
import type {FileDownloader} from '../../../src/adapters/fileDownloader/FileDownloader';
import type {
  FilePicker,
  PickedFile,
} from '../../../src/adapters/filePicker/FilePicker';
import type {LocalFile} from '../../../src/adapters/sharing/Sharing';

export const browserCapture: ViewCapture = {
  async captureImage(view) {
    // react-native-web's View refs are DOM elements.
    if (!(view instanceof HTMLElement)) {
      throw new Error('view is not a DOM element');
    }
    return toPng(view, {pixelRatio: 2});
  },
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const browserFilePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      };
      input.click();
    }),
};

export const browserDownloader: FileDownloader = {
  async download({url, headers, fileName, mimeType}) {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      return {
        ok: false,
        statusCode: response.status,
        body: await response.text(),
      };
    }
    const uri = URL.createObjectURL(await response.blob());
    return {ok: true, file: {uri, name: fileName, mimeType}};
  },
};

/** A browser has no share sheet, so a shared file is saved as a download. */
export function saveFile({uri, name}: LocalFile): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
}
