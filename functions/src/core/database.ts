import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import type { Message } from '../../../domain/model/chat';
import type { Collections } from '../../../domain/model/collections';
import { eventIdOf, type Need } from '../../../domain/model/events';

/** Typed references into Firestore. */
export class Database {
  constructor(readonly firestore: Firestore) {}

  all<Name extends keyof Collections>(name: Name) {
    return this.at<Collections[Name]>(name);
  }

  doc<Name extends keyof Collections>(name: Name, id: string) {
    return this.all(name).doc(id);
  }

  need(needId: string) {
    return this.at<Need>(`events/${eventIdOf(needId)}/needs`).doc(needId);
  }

  allNeeds() {
    return this.firestore.collectionGroup('needs') as unknown as Query<Need>;
  }

  messages(bidId: string) {
    return this.at<Message>(`engagements/${bidId}/messages`);
  }

  /** Any collection by path, such as those that only the server reads. */
  at<Doc>(path: string) {
    return this.firestore.collection(path) as CollectionReference<Doc>;
  }
}

export async function rowsOf<Doc>(query: Query<Doc>): Promise<Doc[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Walks a query of any size, one page of snapshots at a time. */
export async function* pagesOf<Doc>(query: Query<Doc>, size = 200) {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < size) return;
    page = await query.startAfter(page.docs.at(-1)).limit(size).get();
  }
}
