import { eventById } from '../../../services/api/events';
import { useRemembered } from '../../../store/remembered';

const KEY_PREFIX = 'newEvent/';

/** The storage key of the form for an event that has not been saved. */
export const getNewEventFormKey = (eventId: string) => KEY_PREFIX + eventId;

/**
 * The id of the latest half-typed new event. It skips events in the cache, because a publish that
 * timed out leaves its form behind even if it succeeded.
 */
export function findUnfinishedEventId(): string | undefined {
  return Object.entries(useRemembered.getState())
    .filter(([key, values]) => values && key.startsWith(KEY_PREFIX))
    .map(([key]) => key.slice(KEY_PREFIX.length))
    .filter(eventId => !eventById(eventId).saved?.())
    .at(-1);
}
