import { caller } from './call';
import { listIn, type Filter } from './sources';

export const notificationsOf = (userId: string, ...filters: Filter[]) =>
  listIn('notifications', [['userId', '==', userId], ...filters], ['createdAt', 'desc']);

export const unreadNotifications = (userId: string) =>
  notificationsOf(userId, ['read', '==', false]);

export const markAllRead = caller('markAllRead');
