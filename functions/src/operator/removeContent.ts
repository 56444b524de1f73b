import { threadId } from '../../../domain/model/chat';
import type { Language, User } from '../../../domain/model/people';
import { saveUser } from '../accounts/copies';
import { serviceOf } from '../accounts/standing';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import { openEvent } from '../events/dossier';
import { cancelWholeEvent } from '../events/ending';
import { enqueue } from '../jobs/enqueue';
import { syncInterests } from '../listings/syncInterests';
import { erasePhoto } from '../photos/erase';
import { pictureAt } from '../photos/pictures';
import type { Report } from '../safety/reports';

/** What takes the place of removed words, in their author's language. */
const IN_THEIR_PLACE: Record<Language, { text: string; name: string }> = {
  en: { text: 'Removed by Bunting', name: 'Bunting member' },
  es: { text: 'Eliminado por Bunting', name: 'Miembro de Bunting' },
};

/** Takes down what a report is about. Safe to run again. */
export async function removeContent(backend: Backend, { target, authorId }: Report): Promise<void> {
  const authorRef = backend.db.doc('users', authorId);
  const { text, name } = IN_THEIR_PLACE[(await authorRef.get()).data()!.language];
  switch (target.kind) {
    case 'photo':
      return erasePhoto(backend, target.id);
    case 'event':
      return takeDownEvent(backend, target.id, text);
    case 'message':
      return transact(backend, commit => strikeMessage(commit, target.bidId, target.id, text));
    case 'person':
      return transact(backend, async commit =>
        blankProfile(commit, await commit.find(authorRef), name),
      );
  }
}

/** The words go first, because a cancelled booking and an interest keep the event as it last stood. */
async function takeDownEvent(backend: Backend, eventId: string, title: string) {
  await transact(backend, async commit => {
    const { event, needs } = await openEvent(commit, eventId);
    Object.assign(event, { title, description: '' });
    for (const need of needs) need.note = '';
  });
  await syncInterests(backend, { eventId });
  await transact(backend, async commit =>
    cancelWholeEvent(await openEvent(commit, eventId), {
      by: 'system',
      reason: 'content_removed',
      note: '',
    }),
  );
}

async function strikeMessage(commit: Commit, bidId: string, messageId: string, text: string) {
  const { db } = commit;
  const ref = db.messages(bidId).doc(messageId);
  const { sentAt } = await commit.find(ref);
  commit.update(ref, { text });
  const { ownerId, providerId } = await commit.find(db.doc('bids', bidId));
  for (const userId of [ownerId, providerId]) {
    const thread = db.doc('threads', threadId(bidId, userId));
    if ((await commit.get(thread))?.lastAt === sentAt) commit.update(thread, { lastText: text });
  }
}

async function blankProfile(commit: Commit, user: User, displayName: string) {
  const { db } = commit;
  if (user.deleted) return;
  saveUser(commit, { ...user, displayName, bio: '', avatarUrl: null });
  if (user.avatarUrl) commit.delete(pictureAt(db, user.avatarUrl));
  if (user.hasProviderProfile) commit.update(serviceOf(db, user), { tags: [] });
  enqueue(commit, 'refreshPerson', { userId: user.id });
}
