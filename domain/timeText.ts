import { HOUR, MINUTE, offsetAt, venueDay, type Span } from './time';

const STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  shortDay: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type TimeStyle = keyof typeof STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  epochMs: number,
  style: TimeStyle,
  timeZone: string,
  locale: string,
): string {
  const format =
    formats.get(locale + style) ??
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
  formats.set(locale + style, format);
  return format.format(epochMs + offsetAt(epochMs, timeZone));
}

/** A zone as "GMT+5:30". */
export function zoneLabel(offset: number): string {
  if (offset === 0) return 'GMT';
  const minutes = (Math.abs(offset) % HOUR) / MINUTE;
  const hours = Math.floor(Math.abs(offset) / HOUR);
  return `GMT${offset > 0 ? '+' : '−'}${hours}${minutes ? `:${minutes}` : ''}`;
}

const preventLineBreaks = (text: string) => text.replaceAll(' ', '\u00A0');

/** A span in venue time. The zone is named unless the reader's clocks agree with the venue's. */
export function formatSpan(
  { startAt, endAt }: Span,
  timeZone: string,
  locale: string,
  readerZone?: string,
): string {
  const formatDay = (epochMs: number) => formatInstant(epochMs, 'day', timeZone, locale);
  const formatTime = (epochMs: number) => formatInstant(epochMs, 'time', timeZone, locale);
  const formatDayAndTime = (epochMs: number) =>
    preventLineBreaks(`${formatDay(epochMs)} · ${formatTime(epochMs)}`);
  const timeRange = preventLineBreaks(`${formatTime(startAt)} – ${formatTime(endAt)}`);
  const span =
    venueDay(startAt, timeZone) === venueDay(endAt, timeZone)
      ? `${formatDay(startAt)} · ${timeRange}`
      : `${formatDayAndTime(startAt)} – ${formatDayAndTime(endAt)}`;
  const offset = offsetAt(startAt, timeZone);
  return readerZone && offsetAt(startAt, readerZone) === offset
    ? span
    : `${span} (${zoneLabel(offset)})`;
}
