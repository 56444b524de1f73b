import type { TFunction } from 'i18next';
import type { Engagement } from './model/engagements';
import type { Person } from './model/people';
import { formatMoney } from './money';
import { formatSpan } from './timeText';

/** Whom a text is written for: their language's words and their region's formats. */
export interface Reader {
  t: TFunction;
  locale: string;
}

export const nameFor = ({ t }: Reader, person: Person): string =>
  person.deleted ? t('common.deletedUser') : person.displayName;

/** One fact a line. Values are joined on rather than interpolated, so users' text stays as typed. */
export const factLines = (facts: [label: string, value: string][]) =>
  facts
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');

/** A booking in plain text, as it is shared, mailed and put in a calendar. */
export function bookingSummary(engagement: Engagement, reader: Reader): string {
  const { t, locale } = reader;
  const { event } = engagement;
  return factLines([
    [t('payments.facts.event'), event.title],
    [t('payments.facts.when'), formatSpan(event, event.place.timeZone, locale)],
    [t('payments.facts.where'), event.place.formattedAddress],
    [t('payments.facts.service'), t(`common.categories.${engagement.category}`)],
    [t('payments.facts.provider'), nameFor(reader, engagement.provider)],
    [t('payments.facts.organizer'), nameFor(reader, engagement.organizer)],
    [t('payments.facts.price'), formatMoney(engagement.price, engagement.currency, locale)],
    [t('payments.facts.status'), t(`common.statuses.${engagement.status}`)],
    [t('payments.facts.terms'), engagement.terms],
  ]);
}
