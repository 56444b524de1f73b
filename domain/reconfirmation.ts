import type { Engagement } from './model/engagements';
import { coverageOf } from './time';

/**
 * The hours that a provider takes on by reconfirming. They move with the event's start, and
 * hours that lasted to its end still do. If that leaves none within the event, they are all of it.
 */
export function hoursAfterMove({
  availableFrom,
  availableTo,
  reconfirmFrom,
  event,
}: Pick<Engagement, 'availableFrom' | 'availableTo' | 'reconfirmFrom' | 'event'>) {
  const before = reconfirmFrom ?? event;
  const anchor = availableTo >= before.endAt ? 'endAt' : 'startAt';
  const moved = {
    availableFrom: availableFrom + event.startAt - before.startAt,
    availableTo: availableTo + event[anchor] - before[anchor],
  };
  return coverageOf(moved, event) > 0
    ? moved
    : { availableFrom: event.startAt, availableTo: event.endAt };
}
