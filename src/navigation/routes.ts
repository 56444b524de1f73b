import { accountRoutes } from '../screens/account/routes';
import { assistantRoutes } from '../screens/assistant/routes';
import { authRoutes } from '../screens/auth/routes';
import { bookingsRoutes } from '../screens/bookings/routes';
import { chatRoutes } from '../screens/chat/routes';
import { eventsRoutes } from '../screens/events/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { offersRoutes } from '../screens/offers/routes';
import { partiesRoutes } from '../screens/parties/routes';
import { paymentsRoutes } from '../screens/payments/routes';
import { placesRoutes } from '../screens/places/routes';
import { profilesRoutes } from '../screens/profiles/routes';
import { requestsRoutes } from '../screens/requests/routes';
import type { RouteTable } from './params';

export const ROUTES: RouteTable = {
  ...accountRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...bookingsRoutes,
  ...chatRoutes,
  ...eventsRoutes,
  ...notificationsRoutes,
  ...offersRoutes,
  ...partiesRoutes,
  ...paymentsRoutes,
  ...placesRoutes,
  ...profilesRoutes,
  ...requestsRoutes,
};
