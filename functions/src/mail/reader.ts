import { createInstance } from 'i18next';
import type { Reader } from '../../../domain/bookingSummary';
import { HOME_LOCALES, type User } from '../../../domain/model/people';
import enCommon from '../../../src/i18n/locales/en/common.json';
import enPayments from '../../../src/i18n/locales/en/payments.json';
import esCommon from '../../../src/i18n/locales/es/common.json';
import esPayments from '../../../src/i18n/locales/es/payments.json';

const words = createInstance();
void words.init({
  resources: {
    en: { translation: { common: enCommon, payments: enPayments } },
    es: { translation: { common: esCommon, payments: esPayments } },
  },
  initAsync: false,
  // Mail and files are plain text.
  interpolation: { escapeValue: false },
});

/** Words mail and files as the app would for this person. */
export const readerOf = ({ language }: Pick<User, 'language'>): Reader => ({
  t: words.getFixedT(language),
  locale: HOME_LOCALES[language],
});
