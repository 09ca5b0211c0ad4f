import type {LinkOpener} from '../../src/adapters/linkOpener/LinkOpener';

interface FakeLinkOpener extends LinkOpener {
  openedUrls: string[];
  settingsOpenCount: number;
  shouldFail: boolean;
}

export function createFakeLinkOpener(
  onOpen?: (url: string) => void,
): FakeLinkOpener {
  const fake: FakeLinkOpener = {
    openedUrls: [],
    settingsOpenCount: 0,
    shouldFail: false,
    async openUrl(url) {
      if (fake.shouldFail) {
        throw new Error(`No app handles ${url} because shouldFail is true`);
      }
      fake.openedUrls.push(url);
      onOpen?.(url);
    },
    async openAppSettings() {
      fake.settingsOpenCount += 1;
    },
  };
  return fake;
}
