import type { AreaRoutes } from '../../navigation/params';

export const requestsRoutes = {} satisfies AreaRoutes;
