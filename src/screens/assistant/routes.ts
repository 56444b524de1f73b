import type { AreaRoutes } from '../../navigation/params';

export const assistantRoutes = {} satisfies AreaRoutes;
