// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as strings from './strings';

/** Each string is written as `[English, Chinese]`, so neither can be forgotten. */
const column = (table, index) =>
  Object.fromEntries(
    Object.entries(table).map(([key, entry]) => [key, Array.isArray(entry) ? entry[index] : column(entry, index)]),
  );

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: column(strings, 0) }, zh: { translation: column(strings, 1) } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
