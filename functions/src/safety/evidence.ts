import type { ReportTarget } from '../../../domain/actions/accounts';
import { sideOf } from '../../../domain/model/engagements';
import { Refused } from '../../../domain/refusals';
import type { CallerCommit } from '../core/handlers';

interface Evidence {
  authorId: string;
  lines: string[];
  pictureUrl?: string | null;
}

/** Reads a report's target as the caller sees it. What they cannot see is reported as missing. */
export function evidenceOf(commit: CallerCommit, target: ReportTarget): Promise<Evidence> {
  if (target.kind === 'message') return ofMessage(commit, target.bidId, target.id);
  return { person: ofPerson, photo: ofPhoto, event: ofEvent }[target.kind](commit, target.id);
}

async function ofPerson(commit: CallerCommit, userId: string): Promise<Evidence> {
  const [profile, service] = await commit.getAll(
    commit.db.doc('profiles', userId),
    commit.db.doc('providerProfiles', userId),
  );
  if (!profile) throw new Refused('not_found');
  const lines = [profile.displayName, profile.bio, service?.tags.join(', ') ?? ''];
  return { authorId: userId, lines, pictureUrl: profile.avatarUrl };
}

async function ofPhoto(commit: CallerCommit, photoId: string): Promise<Evidence> {
  const photo = await commit.find(commit.db.doc('photos', photoId));
  const owner = await commit.find(commit.db.doc('profiles', photo.ownerId));
  return { authorId: owner.id, lines: [], pictureUrl: photo.thumbnailUrl };
}

async function ofEvent(commit: CallerCommit, eventId: string): Promise<Evidence> {
  const { db, user } = commit;
  const [listing, requests] = await Promise.all([
    commit.get(db.doc('listings', eventId)),
    commit.query(
      db.all('matches').where('providerId', '==', user.id).where('eventId', '==', eventId),
    ),
  ]);
  const [request] = requests;
  const seen = listing ?? (request && { ...request.event, ownerId: request.ownerId });
  if (!seen) throw new Refused('not_found');
  const notes = requests.map(({ need }) => need.note);
  return {
    authorId: seen.ownerId,
    lines: [seen.title, seen.description, seen.place.formattedAddress, ...notes],
  };
}

async function ofMessage(commit: CallerCommit, bidId: string, id: string): Promise<Evidence> {
  const { db, user } = commit;
  const [bid, message] = await commit.getAll(db.doc('bids', bidId), db.messages(bidId).doc(id));
  if (!bid || !message || !sideOf(bid, user.id)) throw new Refused('not_found');
  return { authorId: message.senderId, lines: [message.text] };
}
