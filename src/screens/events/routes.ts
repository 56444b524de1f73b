import type { AreaRoutes } from '../../navigation/params';

export const eventsRoutes = {} satisfies AreaRoutes;
