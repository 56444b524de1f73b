import type { AreaRoutes } from '../../navigation/params';
import { Bookings } from './Bookings';
import { EngagementDetail } from './EngagementDetail';

export const bookingsRoutes = {
  Bookings: { title: 'bookings.title', screen: () => Bookings },
  EngagementDetail: { title: 'bookings.detailTitle', screen: () => EngagementDetail },
} satisfies AreaRoutes;
