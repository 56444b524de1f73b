import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../../domain/model/people';
import { en } from './locales/en';
import { es } from './locales/es';

/** Each feature words its own refusals, and they are all looked up under one key. */
function withRefusals(texts: typeof en) {
  const refusals = {
    ...texts.account.refusals,
    ...texts.bookings.refusals,
    ...texts.chat.refusals,
    ...texts.common.refusals,
    ...texts.events.refusals,
    ...texts.offers.refusals,
    ...texts.payments.refusals,
    ...texts.places.refusals,
    ...texts.profiles.refusals,
    ...texts.requests.refusals,
  };
  return { translation: { ...texts, refusals } };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: ReturnType<typeof withRefusals>;
  }
}

export type TextKey = ParseKeys;

/** Sets the app's language. */
export function speak(language: Language): void {
  if (i18next.language === language) return;
  if (i18next.isInitialized) return void i18next.changeLanguage(language);
  void i18next.use(initReactI18next).init({
    lng: language,
    resources: { en: withRefusals(en), es: withRefusals(es) },
    initAsync: false,
    // Text is drawn as text, never parsed as markup.
    interpolation: { escapeValue: false },
  });
}
