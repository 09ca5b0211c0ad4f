import type {AppAppearance} from '../../src/adapters/appearance/AppAppearance';

interface FakeAppearance extends AppAppearance {
  theme: string;
}

export function createFakeAppearance(): FakeAppearance {
  return {
    theme: 'system',
    setTheme(theme) {
      this.theme = theme;
    },
  };
}
