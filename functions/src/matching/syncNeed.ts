import { isEqual } from 'es-toolkit';
import { isPublished, type PublishedNeed } from '../../../domain/model/events';
import { syncBids } from '../bids/syncBids';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { fanOut } from '../core/fanOut';
import { enqueue } from '../jobs/enqueue';
import type { JobHandler } from '../jobs/kinds';
import { audienceOf } from './audience';
import { refreshMatches } from './refreshMatches';
import { copiedFrom, sendRequest } from './requests';

const matchesOf = ({ db }: Backend, needId: string) =>
  db.all('matches').where('needId', '==', needId);

export const syncNeed: JobHandler<'syncNeed'> = async (backend, { needId }) => {
  const need = (await backend.db.need(needId).get()).data();
  if (!isPublished(need)) {
    const { docs } = await matchesOf(backend, needId).get();
    return fanOut(backend, docs, (match, batch) => batch.delete(match.ref));
  }

  if (need.hasBids) await syncBids(backend, need);
  const [matches, audience] = await Promise.all([
    matchesOf(backend, needId).get(),
    audienceOf(backend.db, need),
  ]);
  await refreshMatches(backend, need, matches.docs, audience);

  const matched = new Set(matches.docs.map(match => match.get('providerId')));
  const newcomers = [...audience.eligible.values()].filter(
    ({ userId, paused }) => !paused && !matched.has(userId),
  );
  await fanOut(backend, newcomers, (provider, batch, writer) =>
    sendRequest(batch, writer, need, provider),
  );
  await recordReach(backend, need);
};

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
