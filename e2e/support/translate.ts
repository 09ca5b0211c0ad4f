import type {Language} from '@kilau/domain';
import {i18n} from '../../src/i18n';

/** The app's own texts, so that one spec runs in either language. */
export function createTranslate(language: Language) {
  return i18n.getFixedT(language);
}

export type Translate = ReturnType<typeof createTranslate>;
