import type { EventPlan } from './actions/events';
import { DAY, offsetAt } from './time';

const WEEK = 7 * DAY;

/** A plan to use again. One that has begun moves to a coming week, keeping its weekday and hour. */
export function copyOfPlan(plan: EventPlan, now: number): EventPlan {
  const { startAt, endAt, timeZone } = plan;
  if (startAt > now) return plan;
  const weeks = Math.ceil((now + DAY - startAt) / WEEK) * WEEK;
  const shift = weeks + offsetAt(startAt, timeZone) - offsetAt(startAt + weeks, timeZone);
  return { ...plan, startAt: startAt + shift, endAt: endAt + shift };
}
