import { countDaysBetween } from '../../../domain/days';
import type { Interest, Listing } from '../../../domain/model/listings';

export type Standing = 'ahead' | 'tomorrow' | 'today' | 'now' | 'ended' | 'cancelled' | 'unlisted';

/** Where an event stands, going by the venue's calendar. */
export function standingOf(
  { startAt, endAt, place }: Listing,
  now: number,
  state: Interest['state'] = 'listed',
): Standing {
  if (state === 'cancelled') return state;
  if (endAt <= now) return 'ended';
  if (state === 'unlisted') return state;
  if (startAt <= now) return 'now';
  return (
    (['today', 'tomorrow'] as const)[countDaysBetween(now, startAt, place.timeZone)] ?? 'ahead'
  );
}

/** Whether there is no longer an event to go to. */
export const isOver = (standing: Standing) =>
  standing === 'ended' || standing === 'cancelled' || standing === 'unlisted';
