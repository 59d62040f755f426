// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, resolveLanguage } from './languages';
import en from './locales/en';
import pl from './locales/pl';
import ro from './locales/ro';

export { LANGUAGES } from './languages';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, ro, pl },
  lng: resolveLanguage(new Intl.DateTimeFormat().resolvedOptions().locale),
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export default i18n;
