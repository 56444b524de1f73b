import { countBy, range } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { matchId } from '../../domain/model/bids';
import { HOUR, MINUTE } from '../../domain/time';
import { fanOut } from '../../functions/src/core/fanOut';
import { jobsIn } from '../../functions/src/jobs/enqueue';
import { runDueJobs, runJob } from '../../functions/src/jobs/runJobs';
import { COMMANDS } from '../../functions/src/operator/commands';
import { checkMarket } from '../model/invariants';
import { callOff, gatewayBooks } from '../support/books';
import { invokeCallable } from '../support/callable';
import { injectCrash, interleaveBeforeNextBatch, settleDespiteFaults } from '../support/faults';
import { market } from '../support/serverTest';

jest.mock('firebase-functions/logger');
jest.setTimeout(240_000);

async function countDocuments(collection, field, value) {
  return (await market.db.all(collection).where(field, '==', value).count().get()).data().count;
}

/** Runs the due jobs on a server that dies after `afterCommits` commits. */
async function runJobsUntilCrash(afterCommits) {
  const crash = injectCrash(market, { afterCommits });
  await settleDespiteFaults(market);
  crash.heal();
}

/** Runs every due job twice at the same moment, as a trigger that is delivered twice would. */
async function runJobsTwice() {
  const { docs } = await jobsIn(market.db).where('timed', '==', false).get();
  for (const job of docs)
    await Promise.all([job, job].map(() => runJob(market.backend, job.id, job.data())));
  await market.settle();
}

/** Copies a bid and its match to `cloneCount` other providers, which submitting would take minutes to do. */
async function cloneBid(bid, cloneCount) {
  const { db } = market;
  const match = await market.get('matches', matchId(bid.needId, bid.providerId));
  await fanOut(market.backend, range(cloneCount), (index, batch) => {
    const [bidId, providerId] = [`bid${index}`, `provider${index}`];
    const id = matchId(bid.needId, providerId);
    batch.set(db.doc('bids', bidId), { ...bid, id: bidId, providerId });
    batch.set(db.doc('matches', id), { ...match, id, bidId, providerId });
  });
  await db.need(bid.needId).update({ bidCount: cloneCount + 1, reach: cloneCount + 1 });
}

test('a fan-out that dies half-way is completed, with one match and notification per provider', async () => {
  const providerCount = 600;
  const organizer = await market.join('owner');
  const profile = await market.get('providerProfiles', (await market.join('vendor')).id);
  await fanOut(market.backend, range(providerCount - 1), (index, batch) => {
    const userId = `provider${index}`;
    batch.set(market.db.doc('providerProfiles', userId), { ...profile, userId });
  });
  await organizer.call('publishEvent', { eventId: 'gala', plan: market.plan() });

  await runJobsUntilCrash(1);
  const partialCount = await countDocuments('matches', 'eventId', 'gala');
  expect(partialCount).toBeGreaterThan(0);
  expect(partialCount).toBeLessThan(providerCount);

  await market.settle();
  expect(await countDocuments('matches', 'eventId', 'gala')).toBe(providerCount);
  expect(await countDocuments('notifications', 'type', 'new_request')).toBe(providerCount);
  expect(await market.list('needs')).toMatchObject([{ reach: providerCount }]);
});

test('cancelling an event with 2,000 bids completes, although the server dies part-way', async () => {
  const bidCount = 2000;
  const { organizer, provider, event, engagementId } = await market.booking('deposit_paid', {
    event: { needs: ['catering', 'catering'] },
  });
  const needId = event.needIds[1];
  await cloneBid(await market.bid(provider, needId), bidCount - 1);
  await organizer.call('cancelEvent', { eventId: event.id, reason: 'other', note: '' });

  await runJobsUntilCrash(8);
  expect(await countDocuments('bids', 'status', 'expired')).toBeGreaterThan(0);
  expect(await countDocuments('bids', 'status', 'pending')).toBeGreaterThan(0);

  await market.settle();
  expect(await countDocuments('bids', 'status', 'expired')).toBe(bidCount);
  expect(await countDocuments('notifications', 'type', 'bid_expired')).toBe(bidCount);
  expect(await countDocuments('matches', 'open', true)).toBe(0);
  expect(await market.get('needs', needId)).toMatchObject({ status: 'closed', bidCount: 0 });
  expect(await gatewayBooks(market, engagementId)).toEqual({
    charged: [200_00],
    refunded: [200_00],
  });
});

test('triggers that run twice at once match, decline, refund and notify once', async () => {
  const organizer = await market.join('owner');
  const [provider, rival] = [await market.join('vendor'), await market.join('vendor')];
  await organizer.call('publishEvent', { eventId: 'gala', plan: market.plan() });
  await runJobsTwice();
  const { id: bidId } = await market.bid(provider, 'gala-n0');
  await market.bid(rival, 'gala-n0');
  await organizer.call('acceptBids', { eventId: 'gala', bids: [{ bidId, revision: 0 }] });
  await organizer.pay(bidId);
  await runJobsTwice();
  await callOff(provider, bidId);
  await runJobsTwice();

  const state = await checkMarket(market);
  expect(countBy(state.list('notifications'), ({ type }) => type)).toMatchObject({
    new_request: 2,
    bid_declined: 1,
    bid_again: 1,
    refunded: 1,
  });
});

test.each([
  ['deletes their account', provider => provider.call('deleteAccount', {})],
  ['is suspended', provider => COMMANDS.suspend.run(market.backend, provider.id)],
  [
    'blocks the organizer',
    (provider, { id }) => provider.call('setBlocked', { userId: id, blocked: true }),
  ],
  [
    'changes their category',
    provider =>
      provider.call('saveProfile', {
        ...provider.profile,
        service: { ...provider.profile.service, category: 'decor' },
      }),
  ],
  [
    'moves away',
    provider => provider.call('saveProfile', { ...provider.profile, city: market.townAway(200) }),
  ],
])('a provider who %s during a slow fan-out keeps no match', async (_, becomeIneligible) => {
  const [organizer, provider] = [await market.join('owner'), await market.join('vendor')];
  await organizer.call('publishEvent', { eventId: 'gala', plan: market.plan() });
  interleaveBeforeNextBatch(market, async () => {
    await becomeIneligible(provider, organizer);
    await market.settle();
  });
  await market.settle();

  await market.travelTo(market.now() + 10 * MINUTE);
  expect((await checkMarket(market)).list('matches')).toEqual([]);
});

test('mail stays queued until the operator supplies a mail adapter', async () => {
  const { organizer, engagementId } = await market.booking();
  const { adapters } = market.backend;
  market.backend.adapters = { payments: adapters.payments };
  await organizer.pay(engagementId);
  const { failures } = await runDueJobs(market.backend);
  expect(failures).toMatchObject([{ refusal: { code: 'mail_unavailable' } }]);

  market.backend.adapters = adapters;
  await market.travelTo(market.now() + HOUR);
  expect(await market.list('localMail')).toMatchObject([{ to: organizer.email }]);
});

test('a transaction that keeps losing to contention is refused as busy', async () => {
  const organizer = await market.join('owner');
  jest.spyOn(market.db.firestore, 'runTransaction').mockRejectedValue({ code: GrpcStatus.ABORTED });
  expect(await invokeCallable(market, organizer, 'deleteDraft', { eventId: 'draft' })).toEqual({
    code: 'busy',
  });
});
