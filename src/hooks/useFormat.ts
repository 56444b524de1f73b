import type { WhenAndWhere } from '../../domain/model/events';
import type { Language, Person } from '../../domain/model/people';
import { formatMoney, type Money } from '../../domain/money';
import type { Refusal } from '../../domain/refusals';
import { DAY, HOUR, MINUTE, type Span } from '../../domain/time';
import { formatInstant, formatSpan, type TimeStyle } from '../../domain/timeText';
import { deviceTimeZone, localeFor } from '../i18n/locale';
import { getTranslator } from '../i18n/translator';
import { useLanguage } from './useLanguage';

function formatsFor(language: Language) {
  const t = getTranslator(language);
  const locale = localeFor(language);
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const tenths = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const instant = (epochMs: number, style: TimeStyle, timeZone = deviceTimeZone) =>
    formatInstant(epochMs, style, timeZone, locale);
  const span = (times: Span, timeZone: string) =>
    formatSpan(times, timeZone, locale, deviceTimeZone);

  return {
    t,
    locale,
    instant,
    span,
    number: (value: number) => numbers.format(value),
    rating: (value: number) => tenths.format(value),
    money: (minor: number, currency: string) => formatMoney(minor, currency, locale),
    /** One amount per currency, as "$10.00 + €5.00". Empty if `amounts` is. */
    totals: (amounts: Money[]) =>
      amounts.map(({ amount, currency }) => formatMoney(amount, currency, locale)).join(' + '),
    guestCount: (count: number) => t('common.guestCount', { count, figure: numbers.format(count) }),
    distance: (km: number) =>
      t('common.km', { distance: numbers.format(km < 10 ? km : Math.round(km)) }),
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
      const limit =
        typeof values?.limit === 'number' ? numbers.format(values.limit) : values?.limit;
      return t(`refusals.${code}`, { ...values, limit });
    },
  };
}

export type Format = ReturnType<typeof formatsFor>;

const formats: Partial<Record<Language, Format>> = {};

/** Words numbers, amounts, times, names and refusals in the reader's language and region. */
export function useFormat(): Format {
  const language = useLanguage();
  return (formats[language] ??= formatsFor(language));
}
