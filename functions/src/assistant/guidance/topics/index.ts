import { ACCOUNT_TOPICS } from './account';
import { BOOKING_TOPICS } from './bookings';
import { EVENT_TOPICS } from './events';
import { OFFER_TOPICS } from './offers';
import { PAYMENT_TOPICS } from './payments';
import { PROFILE_TOPICS } from './profile';
import { PUBLIC_EVENT_TOPICS } from './publicEvents';
import { REQUEST_TOPICS } from './requests';

export const TOPICS = [
  ...EVENT_TOPICS,
  ...OFFER_TOPICS,
  ...REQUEST_TOPICS,
  ...BOOKING_TOPICS,
  ...PAYMENT_TOPICS,
  ...PUBLIC_EVENT_TOPICS,
  ...PROFILE_TOPICS,
  ...ACCOUNT_TOPICS,
];
