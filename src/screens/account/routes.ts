import type { AreaRoutes } from '../../navigation/params';

export const accountRoutes = {} satisfies AreaRoutes;
