import type { AreaRoutes } from '../../navigation/params';

export const chatRoutes = {} satisfies AreaRoutes;
