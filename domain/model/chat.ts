import type { Category } from '../roles';
import type { Person } from './people';

/** `engagements/{bidId}/messages/{id}`. The thread exists from the bid on. */
export interface Message {
  id: string;
  engagementId: string;
  senderId: string;
  text: string;
  sentAt: number;
}

/** `threads/{bidId_userId}`: one party's summary of a conversation. */
export interface Thread {
  id: string;
  userId: string;
  engagementId: string;
  eventId: string;
  eventTitle: string;
  category: Category;
  other: Person;
  lastText: string;
  lastSenderId: string;
  lastAt: number;
  unreadCount: number;
}

export const threadId = (bidId: string, userId: string) => `${bidId}_${userId}`;

/** A thread has one notification, which each new message replaces. */
export const notificationIdOf = (thread: Pick<Thread, 'id'>) => `message_${thread.id}`;

export interface ChatCollections {
  threads: Thread;
}
