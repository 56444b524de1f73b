import type { AreaRoutes } from '../../navigation/params';

export const partiesRoutes = {} satisfies AreaRoutes;
