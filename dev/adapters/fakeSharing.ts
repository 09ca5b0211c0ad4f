import type {
  LocalFile,
  SharedText,
  Sharing,
} from '../../src/adapters/sharing/Sharing';

interface FakeSharing extends Sharing {
  sharedFiles: LocalFile[];
  sharedTexts: SharedText[];
  shouldFail: boolean;
}

export function createFakeSharing(
  onShareFile?: (file: LocalFile) => void,
): FakeSharing {
  function openSheet() {
    if (fake.shouldFail) {
      throw new Error(
        'The share sheet did not open because shouldFail is true',
      );
    }
  }
  const fake: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    shouldFail: false,
    async shareFile(file) {
      openSheet();
      fake.sharedFiles.push(file);
      onShareFile?.(file);
    },
    async shareText(content) {
      openSheet();
      fake.sharedTexts.push(content);
      onShareFile?.({
        uri: `data:text/plain;charset=utf-8,${encodeURIComponent(content.text)}`,
        name: `${content.title}.txt`,
        mimeType: 'text/plain',
      });
    },
  };
  return fake;
}
