import { isEqual } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Match } from '../../../domain/model/bids';
import { isPublished, type PublishedNeed } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import { blockedWith } from '../accounts/blocks';
import { syncBids } from '../bids/syncBids';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { fanOut } from '../core/fanOut';
import { enqueue } from '../jobs/enqueue';
import type { JobHandler } from '../jobs/kinds';
import { announce, copiedFrom, seenFrom, sendRequest } from './requests';
import { providersFor } from './search';

const matchesOf = ({ db }: Backend, needId: string) =>
  db.all('matches').where('needId', '==', needId);

export const syncNeed: JobHandler<'syncNeed'> = async (backend, { needId }) => {
  const [stored, matches] = await Promise.all([
    backend.db.need(needId).get(),
    matchesOf(backend, needId).get(),
  ]);
  const need = stored.data();
  if (!isPublished(need))
    return fanOut(backend, matches.docs, (match, batch) => batch.delete(match.ref));

  if (need.hasBids) await syncBids(backend, need);
  const providers = await eligibleProviders(backend, need);
  await refreshMatches(backend, need, matches.docs, providers);

  const matched = new Set(matches.docs.map(match => match.get('providerId')));
  const newcomers = [...providers.values()].filter(
    ({ userId, paused }) => !paused && !matched.has(userId),
  );
  await fanOut(backend, newcomers, (provider, batch, writer) =>
    sendRequest(batch, writer, need, provider),
  );
  await recordReach(backend, need);
};

async function eligibleProviders({ db }: Backend, need: PublishedNeed) {
  const [providers, blocked] = await Promise.all([
    providersFor(db, need),
    blockedWith(db, need.ownerId),
  ]);
  return new Map(
    providers
      .filter(({ userId }) => !blocked.has(userId))
      .map(provider => [provider.userId, provider]),
  );
}

/** Updates each existing match, and removes one that no longer holds unless its provider has bid. */
async function refreshMatches(
  backend: Backend,
  need: PublishedNeed,
  matches: QueryDocumentSnapshot<Match>[],
  providers: Map<string, ProviderProfile>,
) {
  const copies = copiedFrom(need);
  await fanOut(backend, matches, (snapshot, batch, writer) => {
    const match = snapshot.data();
    const provider = providers.get(match.providerId);
    const unchangedSinceRead = { lastUpdateTime: snapshot.updateTime };
    if (copies.open && !provider && !match.bidId)
      return batch.delete(snapshot.ref, unchangedSinceRead);

    const fields = { ...copies, ...(provider && seenFrom(provider, copies)) };
    if (isEqual({ ...match, ...fields }, match)) return;
    batch.update(snapshot.ref, fields, unchangedSinceRead);
    const reopened = match.need.cancelledBidId !== need.cancelledBidId;
    if (reopened && provider && match.bidId && match.bidId !== need.cancelledBidId) {
      announce(writer, 'bid_again', need, match.providerId);
    }
  });
}

/** Counts the matches, and goes round again if the need changed while they were being written. */
function recordReach(backend: Backend, synced: PublishedNeed) {
  return transact(backend, async commit => {
    const ref = commit.db.need(synced.id);
    const need = await commit.get(ref);
    const current =
      isPublished(need) &&
      isEqual([copiedFrom(need), need.search], [copiedFrom(synced), synced.search]);
    if (!current) return enqueue(commit, 'syncNeed', { needId: synced.id });
    // The lock on the need holds the count still: whoever else adds a match also writes the need.
    const { count: reach } = (await matchesOf(backend, need.id).count().get()).data();
    if (reach !== need.reach) commit.update(ref, { reach });
  });
}
