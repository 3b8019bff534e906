import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from './translations/en/common.json';
import evidence from './translations/en/evidence.json';
import home from './translations/en/home.json';
import notices from './translations/en/notices.json';
import printing from './translations/en/printing.json';
import recording from './translations/en/recording.json';
import settings from './translations/en/settings.json';
import signIn from './translations/en/signIn.json';

const translation = { common, evidence, home, notices, printing, recording, settings, signIn };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React draws values as text, so escaping them would show the escapes.
  interpolation: { escapeValue: false },
});
