import { doc, updateDoc } from 'firebase/firestore';
import type { Collections } from '../../../domain/model/collections';
import { connection } from './connection';
import { inTime } from './failures';

interface MarkOn<Name extends keyof Collections, Field extends keyof Collections[Name]> {
  collection: Name;
  id: string;
  fields: Partial<Pick<Collections[Name], Field>>;
}

/** The fields of their own documents that the rules let people write directly. */
export type Mark =
  | MarkOn<'users', 'language' | 'mutedTopics' | 'pushToken'>
  | MarkOn<'matches', 'seen' | 'dismissed'>
  | MarkOn<'threads', 'unreadCount'>
  | MarkOn<'notifications', 'read'>;

export async function writeMark({ collection, id, fields }: Mark): Promise<void> {
  try {
    await inTime(updateDoc(doc(connection().firestore, collection, id), fields));
  } catch (error) {
    // The rules refuse a mark only when its document is gone, and then there is nothing to mark.
    if ((error as { code?: string }).code !== 'permission-denied') throw error;
  }
}
