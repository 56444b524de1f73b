import { isLive } from './eventStatus';
import type { Engagement } from './model/engagements';
import type { Event } from './model/events';
import type { RefusalCode } from './refusals';
import { hasOpenProblem, UNDELIVERED } from './workflow';

export const isUndelivered = ({ status }: Engagement) => UNDELIVERED.includes(status);

/** Whether the event's end cancels it: nobody confirmed it for the final date and place. */
export const lapsesAtEnd = (engagement: Engagement) =>
  isUndelivered(engagement) &&
  (engagement.status !== 'confirmed' || engagement.reconfirmFrom !== null);

/** Why an event with these uncancelled engagements cannot be marked complete, or null when it can. */
export function refusalOfCompletion(
  event: Event,
  engagements: Engagement[],
  now: number,
): RefusalCode | null {
  if (!isLive(event)) return 'event_closed';
  if (now < event.startAt) return 'not_started';
  if (engagements.every(lapsesAtEnd)) return 'nothing_to_complete';
  return engagements.some(hasOpenProblem) ? 'problem_open' : null;
}
