import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Match } from '../../../domain/model/bids';
import type { PublishedNeed } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import type { Backend } from '../core/backend';
import { fanOut } from '../core/fanOut';
import { knownTo, type Audience } from './audience';
import { announce, copiedFrom, refreshRequest, seenFrom } from './requests';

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
export async function refreshMatches(
  backend: Backend,
  need: PublishedNeed,
  matches: QueryDocumentSnapshot<Match>[],
  { eligible, blocked }: Audience,
): Promise<void> {
  const open = need.search !== null;
  const bidders = await formerlyEligible(
    backend,
    open ? matches.map(match => match.data()) : [],
    eligible,
  );
  await fanOut(backend, matches, (snapshot, batch, writer) => {
    const match = snapshot.data();
    const matching = eligible.get(match.providerId);
    if (open && !matching && !match.bidId)
      return batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });

    const copies = copiedFrom(knownTo(match.providerId, need, blocked));
    const provider = matching ?? bidders.get(match.providerId);
    const invited = matching?.paused === false && hasAnotherChance(match, need);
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
