import type { Message } from '../../../domain/model/chat';
import { listAt, listIn } from './sources';

export const threadsOf = (userId: string) =>
  listIn('threads', [['userId', '==', userId]], ['lastAt', 'desc']);

export const unreadThreads = (userId: string) =>
  listIn('threads', [
    ['userId', '==', userId],
    ['unreadCount', '>', 0],
  ]);

/** A list of one or none, because a thread has no summary until its first message. */
export const threadOn = (bidId: string, userId: string) =>
  listIn('threads', [
    ['userId', '==', userId],
    ['engagementId', '==', bidId],
  ]).first(1);

/** Newest first. */
export const messagesOn = (bidId: string) =>
  listAt<Message>(`engagements/${bidId}/messages`, [], ['sentAt', 'desc']);
