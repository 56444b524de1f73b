import { HOME_LOCALES, LANGUAGES, type Language } from '../../domain/model/people';

const device = new Intl.DateTimeFormat().resolvedOptions();

export const deviceTimeZone = device.timeZone;

export const deviceLanguage = () =>
  LANGUAGES.find(language => device.locale.startsWith(language)) ?? 'en';

/** The phone's own regional formats when it speaks the language, and the language's usual ones otherwise. */
export const localeFor = (language: Language) =>
  device.locale.startsWith(`${language}-`) ? device.locale : HOME_LOCALES[language];
