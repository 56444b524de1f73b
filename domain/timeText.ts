import { memoizeIntlCall } from './intlCache';
import { DAY, HOUR, MINUTE, offsetAt, type Span } from './time';

const STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  shortDay: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type TimeStyle = keyof typeof STYLES;

/** Results are cached by the minute of the day for the `time` style, and by the day for the others. */
function createFormatter(style: TimeStyle, locale: string) {
  const resolutionMs = style === 'time' ? MINUTE : DAY;
  let format: Intl.DateTimeFormat | undefined;
  const formatIndex = memoizeIntlCall(`${locale} ${style}`, index => {
    format ??= new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
    return format.format(index * resolutionMs);
  });
  return (localMs: number) =>
    formatIndex(Math.floor((style === 'time' ? localMs % DAY : localMs) / resolutionMs));
}

const formattersByLocale: Record<string, Record<string, (localMs: number) => string>> = {};

/** `localMs` is an instant plus its zone's offset, so its UTC fields are the local ones. */
function formatLocalTime(localMs: number, style: TimeStyle, locale: string): string {
  const formatters = (formattersByLocale[locale] ??= {});
  formatters[style] ??= createFormatter(style, locale);
  return formatters[style](localMs);
}

export function formatInstant(
  epochMs: number,
  style: TimeStyle,
  timeZone: string,
  locale: string,
): string {
  return formatLocalTime(epochMs + offsetAt(epochMs, timeZone), style, locale);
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
  const formatDay = (localMs: number) => formatLocalTime(localMs, 'day', locale);
  const formatTime = (localMs: number) => formatLocalTime(localMs, 'time', locale);
  const formatDayAndTime = (localMs: number) =>
    preventLineBreaks(`${formatDay(localMs)} · ${formatTime(localMs)}`);

  const offset = offsetAt(startAt, timeZone);
  const start = startAt + offset;
  const end = endAt + offsetAt(endAt, timeZone);
  // A line can always break after the dash, and a no-break space there would indent the next line.
  const formatTimeRange = () =>
    `${preventLineBreaks(formatTime(start))}\u00A0– ${preventLineBreaks(formatTime(end))}`;
  const isOneDay = Math.floor(start / DAY) === Math.floor(end / DAY);
  const span = isOneDay
    ? `${formatDay(start)} · ${formatTimeRange()}`
    : `${formatDayAndTime(start)} – ${formatDayAndTime(end)}`;
  const isReaderOffset =
    readerZone === timeZone || (readerZone && offsetAt(startAt, readerZone) === offset);
  return isReaderOffset ? span : `${span} (${zoneLabel(offset)})`;
}
