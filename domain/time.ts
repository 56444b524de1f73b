import { memoizeIntlCall } from './intlCache';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Span {
  startAt: number;
  endAt: number;
}

export type TimeFault = 'time_invalid' | 'time_skipped' | 'time_zone_unknown';
type VenueTime = { ok: true; epochMs: number } | { ok: false; reason: TimeFault };

// Hermes accepts only the zone names that the phone lists, and some phones list the former ones.
const FORMER_ZONE_NAMES: Record<string, string> = {
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Argentina/Catamarca': 'America/Catamarca',
  'America/Argentina/Cordoba': 'America/Cordoba',
  'America/Argentina/Jujuy': 'America/Jujuy',
  'America/Argentina/Mendoza': 'America/Mendoza',
  'America/Atikokan': 'America/Coral_Harbour',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Indiana/Indianapolis': 'America/Indianapolis',
  'America/Kentucky/Louisville': 'America/Louisville',
  'America/Nuuk': 'America/Godthab',
  'Africa/Asmara': 'Africa/Asmera',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Chuuk': 'Pacific/Truk',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'Pacific/Pohnpei': 'Pacific/Ponape',
};

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat | null {
  const known = clocks.get(timeZone);
  if (known) return known;
  try {
    const part = 'numeric';
    const parts = { year: part, month: part, day: part, hour: part, minute: part } as const;
    const clock = new Intl.DateTimeFormat('en-US', { ...parts, hour12: false, timeZone });
    clocks.set(timeZone, clock);
    return clock;
  } catch {
    const formerName = FORMER_ZONE_NAMES[timeZone];
    return typeof formerName === 'string' ? clockIn(formerName) : null;
  }
}

export const isTimeZone = (name: string) => clockIn(name) !== null;

function readOffset(epochMs: number, timeZone: string): number {
  const clock = clockIn(timeZone);
  if (!clock) throw new RangeError(`Unknown time zone ${timeZone}`);
  const [month = 1, day, year = 0, hour = 0, minute] = (
    clock.format(epochMs).match(/\d+/g) ?? []
  ).map(Number);
  // Some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(epochMs / MINUTE) * MINUTE;
}

/** No zone in the tz database changes its offset and changes it back within this interval. */
const OFFSET_SAMPLE_INTERVAL = 6 * DAY;

const offsetReadersByZone = new Map<string, (epochMinutes: number) => number>();

function getCachedOffset(epochMs: number, timeZone: string): number {
  let readZoneOffset = offsetReadersByZone.get(timeZone);
  if (!readZoneOffset) {
    readZoneOffset = memoizeIntlCall(`offset ${timeZone}`, epochMinutes =>
      readOffset(epochMinutes * MINUTE, timeZone),
    );
    offsetReadersByZone.set(timeZone, readZoneOffset);
  }
  return readZoneOffset(Math.floor(epochMs / MINUTE));
}

/**
 * How far a zone's clocks are ahead of UTC at an instant, in milliseconds. `Intl` calls are slow, so
 * an instant between two equal cached samples needs none.
 */
export function offsetAt(epochMs: number, timeZone: string): number {
  const sampleAt = Math.floor(epochMs / OFFSET_SAMPLE_INTERVAL) * OFFSET_SAMPLE_INTERVAL;
  const offsetBefore = getCachedOffset(sampleAt, timeZone);
  const offsetAfter = getCachedOffset(sampleAt + OFFSET_SAMPLE_INTERVAL, timeZone);
  return offsetBefore === offsetAfter ? offsetBefore : getCachedOffset(epochMs, timeZone);
}

/** What the venue's clocks show at an instant, as YYYY-MM-DDTHH:mm. */
export function instantToVenueTime(epochMs: number, timeZone: string): string {
  return new Date(epochMs + offsetAt(epochMs, timeZone)).toISOString().slice(0, 16);
}

/** The venue's calendar day at an instant, as YYYY-MM-DD. */
export const venueDay = (epochMs: number, timeZone: string) =>
  instantToVenueTime(epochMs, timeZone).slice(0, 10);

/** The instant at which the venue's clocks show `local`. A repeated time means the first. */
export function venueTimeToInstant(local: string, timeZone: string): VenueTime {
  const asUtc = Date.parse(`${local}:00Z`);
  if (Number.isNaN(asUtc) || new Date(asUtc).toISOString().slice(0, 16) !== local) {
    return { ok: false, reason: 'time_invalid' };
  }
  if (!isTimeZone(timeZone)) return { ok: false, reason: 'time_zone_unknown' };
  const instants = [asUtc - DAY, asUtc + DAY]
    .map(nearby => asUtc - offsetAt(nearby, timeZone))
    .filter(instant => instantToVenueTime(instant, timeZone) === local);
  return instants.length > 0
    ? { ok: true, epochMs: Math.min(...instants) }
    : { ok: false, reason: 'time_skipped' };
}

/** Milliseconds that two spans share. Spans that only touch share none. */
export const overlapOf = (a: Span, b: Span) =>
  Math.max(0, Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt));

/** How much of an event a bid's availability covers, in milliseconds. */
export const coverageOf = (bid: { availableFrom: number; availableTo: number }, event: Span) =>
  overlapOf({ startAt: bid.availableFrom, endAt: bid.availableTo }, event);
