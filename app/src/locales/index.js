import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en/index';

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { ...en } },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws strings as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
