import type { AreaRoutes } from '../../navigation/params';

export const placesRoutes = {} satisfies AreaRoutes;
