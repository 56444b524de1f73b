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
import { announce, copiedFrom, refreshRequest, seenFrom, sendRequest } from './requests';
import { providersFor } from './search';

const matchesOf = ({ db }: Backend, needId: string) =>
  db.all('matches').where('needId', '==', needId);

export const syncNeed: JobHandler<'syncNeed'> = async (backend, { needId }) => {
  const need = (await backend.db.need(needId).get()).data();
  if (!isPublished(need)) {
    const { docs } = await matchesOf(backend, needId).get();
    return fanOut(backend, docs, (match, batch) => batch.delete(match.ref));
  }

  if (need.hasBids) await syncBids(backend, need);
  const [matches, providers] = await Promise.all([
    matchesOf(backend, needId).get(),
    eligibleProviders(backend, need),
  ]);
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

/** The profiles of bidders who no longer match, whose requests stay and must show the true distance. */
async function formerlyEligible(
  { db }: Backend,
  matches: Match[],
  eligible: Map<string, ProviderProfile>,
) {
  const refs = matches
    .filter(({ bidId, providerId }) => bidId && !eligible.has(providerId))
    .map(({ providerId }) => db.doc('providerProfiles', providerId));
  const profiles = refs.length === 0 ? [] : await db.firestore.getAll(...refs);
  return new Map(
    profiles.map(profile => [profile.id, profile.data() as ProviderProfile | undefined]),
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
  const bidders = await formerlyEligible(
    backend,
    copies.open ? matches.map(match => match.data()) : [],
    providers,
  );
  await fanOut(backend, matches, (snapshot, batch, writer) => {
    const match = snapshot.data();
    const eligible = providers.get(match.providerId);
    if (copies.open && !eligible && !match.bidId)
      return batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });

    const provider = eligible ?? bidders.get(match.providerId);
    const invited = eligible?.paused === false && hasAnotherChance(match, need);
    refreshRequest(batch, writer, snapshot, {
      ...copies,
      ...(provider && seenFrom(provider, copies)),
      ...(invited && { seen: false, dismissed: false, createdAt: writer.now }),
    });
    if (invited) announce(writer, 'bid_again', need, match.providerId);
  });
}

/** Whether someone else's booking has just fallen through on a need that this provider once bid on. */
const hasAnotherChance = (match: Match, { cancelledBidId }: PublishedNeed) =>
  match.need.cancelledBidId !== cancelledBidId &&
  match.bidId !== null &&
  match.bidId !== cancelledBidId &&
  match.bidStatus !== 'pending';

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
