import type { AreaRoutes } from '../../navigation/params';
import { Assistant } from './Assistant';

export const assistantRoutes = {
  Assistant: { title: 'settings.assistant', screen: () => Assistant },
} satisfies AreaRoutes;
