import type { AreaRoutes } from '../../navigation/params';

export const paymentsRoutes = {} satisfies AreaRoutes;
