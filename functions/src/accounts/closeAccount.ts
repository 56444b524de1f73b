import { FieldValue, type Query } from 'firebase-admin/firestore';
import { isUndelivered } from '../../../domain/eventEnding';
import { LIVE_STATUSES } from '../../../domain/eventStatus';
import type { Cancellation, Side } from '../../../domain/model/engagements';
import { isActive, type User } from '../../../domain/model/people';
import { UNDELIVERED } from '../../../domain/workflow';
import { withdraw } from '../bids/withdrawBid';
import type { Backend } from '../core/backend';
import { transact, type Commit } from '../core/commit';
import { pagesOf } from '../core/database';
import { fanOut } from '../core/fanOut';
import { cancel } from '../engagements/moves';
import { openDossier, openEngagement } from '../events/dossier';
import { eraseDraft } from '../events/drafts';
import { cancelWholeEvent } from '../events/ending';
import type { JobHandler } from '../jobs/kinds';
import { dropInterest } from '../listings/setInterest';
import { erasePicturesOf } from '../photos/erase';
import { refreshPerson } from './copies';

export const closeAccount: JobHandler<'closeAccount'> = async (backend, { userId }) => {
  const user = (await backend.db.doc('users', userId).get()).data();
  if (!user || isActive(user)) return;
  if (user.deleted) {
    await removeSignIn(backend, userId);
    // First, so that the notices below carry no name.
    await refreshPerson(backend, { userId });
  }
  await endOpenWork(backend, user);
  if (user.deleted) await eraseBelongings(backend, userId);
};

async function removeSignIn({ auth }: Backend, userId: string) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

async function endOpenWork(backend: Backend, { id, deleted }: User) {
  const { db } = backend;
  // Leaving is the person's own cancellation, so it is no way around the hold on a late one.
  const cancellationBy = (side: Side): Cancellation => ({
    by: deleted ? side : 'system',
    reason: 'account_closed',
    note: '',
  });

  const bids = db.all('bids').where('providerId', '==', id).where('status', '==', 'pending');
  await commitEach(backend, bids, (commit, bid) => {
    if (bid.status === 'pending') withdraw(commit, bid);
  });

  const booked = db.all('engagements').where('providerId', '==', id);
  await commitEach(backend, booked.where('status', 'in', UNDELIVERED), async (commit, booking) => {
    if (!isUndelivered(booking)) return;
    const { dossier, engagement } = await openEngagement(commit, booking.id);
    cancel(dossier, engagement, cancellationBy('provider'));
  });

  const events = db.all('events').where('ownerId', '==', id).where('status', 'in', LIVE_STATUSES);
  await commitEach(backend, events, async (commit, event) =>
    cancelWholeEvent(await openDossier(commit, event), cancellationBy('organizer')),
  );
}

async function eraseBelongings(backend: Backend, userId: string) {
  const { db } = backend;
  const drafts = db.all('events').where('ownerId', '==', userId).where('status', '==', 'draft');
  await commitEach(backend, drafts, eraseDraft);

  const interests = db.all('interests').where('seekerId', '==', userId);
  await commitEach(backend, interests, dropInterest);

  const matches = db.all('matches').where('providerId', '==', userId);
  await commitEach(backend, matches, async (commit, { id, needId }) => {
    commit.delete(db.doc('matches', id));
    const reach = (await commit.get(db.need(needId)))?.reach;
    if (reach) commit.update(db.need(needId), { reach: reach - 1 });
  });

  const blocks = db.all('blocks').where('userIds', 'array-contains', userId);
  await commitEach(backend, blocks, (commit, { id, blockerId }) => {
    commit.delete(db.doc('blocks', id));
    commit.update(db.doc('users', blockerId), { blockedIds: FieldValue.arrayRemove(userId) });
  });

  await eraseAll(backend, db.all('notifications').where('userId', '==', userId));
  await eraseAll(backend, db.all('threads').where('userId', '==', userId));
  await erasePicturesOf(backend, userId);
}

/** Gives each document of a query its own commit, in which it is read afresh. */
async function commitEach<Doc>(
  backend: Backend,
  query: Query<Doc>,
  work: (commit: Commit, doc: Doc) => unknown,
) {
  for await (const page of pagesOf(query)) {
    for (const { ref } of page) {
      await transact(backend, async commit => {
        const doc = await commit.get(ref);
        if (doc) await work(commit, doc);
      });
    }
  }
}

async function eraseAll<Doc>(backend: Backend, query: Query<Doc>) {
  for await (const page of pagesOf(query.select()))
    await fanOut(backend, page, ({ ref }, batch) => batch.delete(ref));
}
