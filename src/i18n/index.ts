import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {id} from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, id: {translation: id}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});
