import { listIn } from './sources';

export const unreadNotifications = (userId: string) =>
  listIn(
    'notifications',
    [
      ['userId', '==', userId],
      ['read', '==', false],
    ],
    ['createdAt', 'desc'],
  );
