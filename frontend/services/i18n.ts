import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {stringsIn} from '@/constants/strings/all';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: ReturnType<typeof stringsIn>};
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: {translation: stringsIn('en')},
    es: {translation: stringsIn('es')},
  },
  // React escapes what it shows, and documents escape their own text.
  interpolation: {escapeValue: false},
});
