import type { AreaRoutes } from '../../navigation/params';
import { Chat } from './Chat';
import { Messages } from './Messages';

export const chatRoutes = {
  Messages: { title: 'common.tabs.messages', screen: () => Messages },
  Chat: { title: 'chat.title', screen: () => Chat },
} satisfies AreaRoutes;
