import type { AreaRoutes } from '../../navigation/params';

export const offersRoutes = {} satisfies AreaRoutes;
