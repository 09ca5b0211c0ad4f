import type {
  DownloadRequest,
  DownloadResult,
  FileDownloader,
} from '../../src/adapters/fileDownloader/FileDownloader';
import type {
  FilePicker,
  PickedFile,
} from '../../src/adapters/filePicker/FilePicker';

interface FakeFilePicker extends FilePicker {
  /** What the user picks; `null` cancels. */
  nextFile: PickedFile | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const fake: FakeFilePicker = {
    nextFile: null,
    pickSpreadsheet: async () => fake.nextFile,
  };
  return fake;
}

interface FakeDownloader extends FileDownloader {
  requests: DownloadRequest[];
  /** The outcomes of the next downloads. When it is empty, a download succeeds. */
  nextResults: (DownloadResult | Error)[];
}

export function createFakeDownloader(): FakeDownloader {
  const fake: FakeDownloader = {
    requests: [],
    nextResults: [],
    async download(request) {
      fake.requests.push(request);
      const result = fake.nextResults.shift();
      if (result instanceof Error) {
        throw result;
      }
      const {fileName: name, mimeType} = request;
      return (
        result ?? {
          ok: true,
          file: {uri: `file:///cache/${name}`, name, mimeType},
        }
      );
    },
  };
  return fake;
}
