import type { AreaRoutes } from '../../navigation/params';

export const bookingsRoutes = {} satisfies AreaRoutes;
