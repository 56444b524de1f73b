import { memoizeIntlCall } from '../../domain/intlCache';
import type { WhenAndWhere } from '../../domain/model/events';
import type { Language, Person } from '../../domain/model/people';
import { formatMoney, type Money } from '../../domain/money';
import type { Refusal } from '../../domain/refusals';
import { DAY, HOUR, MINUTE, type Span } from '../../domain/time';
import { formatInstant, formatSpan, type TimeStyle } from '../../domain/timeText';
import { getDeviceTimeZone, getLocale } from '../i18n/locale';
import { getTranslator } from '../i18n/translator';
import { useLanguage } from './useLanguage';

/** The formatter rounds to one decimal. */
function createNumberFormatter(locale: string, minimumFractionDigits: 0 | 1) {
  let format: Intl.NumberFormat | undefined;
  return memoizeIntlCall(`${locale} number ${minimumFractionDigits}`, value => {
    format ??= new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits: 1 });
    return format.format(value);
  });
}

function createFormat(language: Language, locale: string) {
  const t = getTranslator(language);
  const number = createNumberFormatter(locale, 0);
  const instant = (epochMs: number, style: TimeStyle, timeZone = getDeviceTimeZone()) =>
    formatInstant(epochMs, style, timeZone, locale);
  const span = (times: Span, timeZone: string) =>
    formatSpan(times, timeZone, locale, getDeviceTimeZone());

  return {
    t,
    locale,
    instant,
    span,
    number,
    rating: createNumberFormatter(locale, 1),
    money: (minor: number, currency: string) => formatMoney(minor, currency, locale),
    /** One amount per currency, as "$10.00 + €5.00". Empty if `amounts` is. */
    totals: (amounts: Money[]) =>
      amounts.map(({ amount, currency }) => formatMoney(amount, currency, locale)).join(' + '),
    guestCount: (count: number) => t('common.guestCount', { count, figure: number(count) }),
    distance: (km: number) => t('common.km', { distance: number(km < 10 ? km : Math.round(km)) }),
    /** When an event runs, in venue time. */
    when: (event: WhenAndWhere) => span(event, event.place.timeZone),
    /** When something happened, on this phone's clock. */
    moment: (epochMs: number) => `${instant(epochMs, 'shortDay')}, ${instant(epochMs, 'time')}`,
    ago(epochMs: number, now: number): string {
      const passed = now - epochMs;
      if (passed < MINUTE) return t('common.ago.now');
      if (passed < HOUR) return t('common.ago.minutes', { count: Math.floor(passed / MINUTE) });
      if (passed < DAY) return t('common.ago.hours', { count: Math.floor(passed / HOUR) });
      return passed < 7 * DAY
        ? t('common.ago.days', { count: Math.floor(passed / DAY) })
        : instant(epochMs, 'shortDay');
    },
    name: (person: Person): string =>
      person.deleted ? t('common.deletedUser') : person.displayName,
    refusal({ code, values }: Refusal): string {
      const limit = typeof values?.limit === 'number' ? number(values.limit) : values?.limit;
      return t(`refusals.${code}`, { ...values, limit });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

const formatsByLocale: Record<string, Format> = {};

/** Words numbers, amounts, times, names and refusals in the reader's language and region. */
export function useFormat(): Format {
  const language = useLanguage();
  const locale = getLocale(language);
  return (formatsByLocale[locale] ??= createFormat(language, locale));
}
