import type { AreaRoutes } from '../../navigation/params';

export const profilesRoutes = {} satisfies AreaRoutes;
