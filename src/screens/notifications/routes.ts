import type { AreaRoutes } from '../../navigation/params';

export const notificationsRoutes = {} satisfies AreaRoutes;
