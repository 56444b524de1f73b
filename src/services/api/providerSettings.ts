import { TRACKED_STEPS } from '../../../domain/model/engagements';
import type { Span } from '../../../domain/time';
import { caller } from './call';
import { documentIn, listIn } from './sources';

const MOST_BOOKINGS = 300;

export const settingsOf = (providerId: string) => documentIn('providerSettings', providerId);

export const getHeldSlotsSource = (providerId: string) => documentIn('heldSlots', providerId);

/** A provider's bookings that overlap a span and are not cancelled. */
export const bookingsDuring = (providerId: string, { startAt, endAt }: Span) =>
  listIn(
    'engagements',
    [
      ['providerId', '==', providerId],
      ['status', 'in', TRACKED_STEPS],
      ['event.endAt', '>', startAt],
      ['event.startAt', '<', endAt],
    ],
    ['event.endAt', 'asc'],
  ).first(MOST_BOOKINGS);

export const setPaused = caller('setPaused');
export const setCapacity = caller('setCapacity');
export const setDaysBlocked = caller('setDaysBlocked');
export const saveTemplate = caller('saveTemplate');
export const deleteTemplate = caller('deleteTemplate');
