import { boxAround, type Box } from './geo';
import type { Point } from './model/place';
import { DAY, HOUR, offsetAt, venueDay, type Span } from './time';

export const PERIODS = ['all', 'tonight', 'midweek', 'weekend', 'later'] as const;
export type Period = (typeof PERIODS)[number];

/** The events of a period start within these bounds and are still on at `endsAfter`. */
export interface PeriodBounds {
  startsFrom: number;
  startsBefore: number;
  endsAfter: number;
}

const NIGHT_ENDS = 5 * HOUR;
const WEEKEND_STARTS = 17 * HOUR;
const NEVER = Number.MAX_SAFE_INTEGER;

/**
 * The periods as they stand on a town's clocks. A night runs to five the next morning, and the
 * weekend from five on Friday afternoon to the end of Sunday night.
 */
export function periodsAt(now: number, timeZone: string): Record<Period, PeriodBounds> {
  const today = new Date(venueDay(now, timeZone));
  const instant = (daysAhead: number, time: number) => {
    const onTheClock = today.getTime() + daysAhead * DAY + time;
    return onTheClock - offsetAt(onTheClock - offsetAt(now, timeZone), timeZone);
  };
  const daysToSunday = (7 - today.getUTCDay()) % 7;
  const morning = instant(1, NIGHT_ENDS);
  const friday = instant(daysToSunday - 2, WEEKEND_STARTS);
  const monday = instant(daysToSunday + 1, NIGHT_ENDS);
  const all = { startsFrom: 0, startsBefore: NEVER, endsAfter: now };
  return {
    all,
    tonight: { ...all, startsBefore: morning },
    midweek: { ...all, startsFrom: morning, startsBefore: Math.max(morning, friday) },
    weekend: { ...all, startsBefore: monday, endsAfter: Math.max(now, friday) },
    later: { ...all, startsFrom: monday },
  };
}

export const fallsIn = ({ startAt, endAt }: Span, bounds: PeriodBounds) =>
  startAt >= bounds.startsFrom && startAt < bounds.startsBefore && endAt > bounds.endsAfter;

/** A box that lies wholly inside a circle. */
export function boxWithin(centre: Point, radiusKm: number): Box {
  const { minLat, maxLat } = boxAround(centre, radiusKm * Math.SQRT1_2);
  const widestLat = Math.max(0, minLat, -maxLat);
  const halfWidth = (maxLat - minLat) / 2 / Math.cos((widestLat * Math.PI) / 180);
  return { minLat, maxLat, minLng: centre.lng - halfWidth, maxLng: centre.lng + halfWidth };
}
