import { memoizeIntlCall } from '../../domain/intlCache';
import { HOME_LOCALES, LANGUAGES, type Language } from '../../domain/model/people';

let deviceOptions: Intl.ResolvedDateTimeFormatOptions | undefined;
const getDeviceOptions = () => (deviceOptions ??= new Intl.DateTimeFormat().resolvedOptions());

const getDeviceLocale = memoizeIntlCall('deviceLocale', () => getDeviceOptions().locale);

export const getDeviceTimeZone = memoizeIntlCall(
  'deviceTimeZone',
  () => getDeviceOptions().timeZone,
);

export const getDeviceLanguage = () =>
  LANGUAGES.find(language => getDeviceLocale().startsWith(language)) ?? 'en';

/** The phone's own regional formats when it speaks the language, and the language's usual ones otherwise. */
export function getLocale(language: Language): string {
  const deviceLocale = getDeviceLocale();
  return deviceLocale.startsWith(`${language}-`) ? deviceLocale : HOME_LOCALES[language];
}
