import { listIn } from './sources';

export const unreadThreads = (userId: string) =>
  listIn('threads', [
    ['userId', '==', userId],
    ['unreadCount', '>', 0],
  ]);
