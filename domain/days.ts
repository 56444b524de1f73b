import type { WhenAndWhere } from './model/events';
import { DAY, venueDay } from './time';

// A day is written YYYY-MM-DD and a month YYYY-MM. Neither belongs to a time zone.

export function daysFrom(first: string, last: string): string[] {
  const start = Date.parse(first);
  const length = (Date.parse(last) - start) / DAY + 1;
  return Array.from({ length }, (_, index) =>
    new Date(start + index * DAY).toISOString().slice(0, 10),
  );
}

/** The number of calendar days in `timeZone` from one instant to another. */
export function countDaysBetween(fromMs: number, toMs: number, timeZone: string): number {
  return (Date.parse(venueDay(toMs, timeZone)) - Date.parse(venueDay(fromMs, timeZone))) / DAY;
}

export function monthAfter(month: string, count = 1): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

/** Those of `days` on which an event runs at its venue. Ending at midnight does not touch the next. */
export function daysTaken({ startAt, endAt, place }: WhenAndWhere, days: string[]): string[] {
  const [first, last] = [venueDay(startAt, place.timeZone), venueDay(endAt - 1, place.timeZone)];
  return days.filter(day => day >= first && day <= last);
}
