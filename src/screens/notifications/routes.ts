import type { AreaRoutes } from '../../navigation/params';
import { Notifications } from './Notifications';

export const notificationsRoutes = {
  Notifications: { title: 'notifications.title', screen: () => Notifications },
} satisfies AreaRoutes;
