import { DAY, HOUR, MINUTE } from '../../domain/time';
import { stepTime } from '../../domain/workflow';
import { JOBS } from '../../functions/src/areas';
import { jobsIn } from '../../functions/src/jobs/enqueue';
import { runDueJobs } from '../../functions/src/jobs/runJobs';
import { market, outcomeOf } from '../support/serverTest';

jest.mock('firebase-functions/logger');

const stored = id => market.get('engagements', id);
const told = (user, type) => market.list('notifications', { userId: user.id, type });

function moveBy(organizer, { id, plan }, shift) {
  const moved = { ...plan, startAt: plan.startAt + shift, endAt: plan.endAt + shift };
  return organizer.call('editEvent', { eventId: id, plan: moved });
}

describe('the plain path', () => {
  test('each step is tracked, put on the timeline and told to the other side', async () => {
    const { organizer, provider, event, engagementId } = await market.booking('completed');

    const { steps } = await stored(engagementId);
    expect(steps.map(({ status, by }) => `${status} by ${by}`)).toEqual([
      'accepted by organizer',
      'deposit_paid by organizer',
      'confirmed by provider',
      'delivered by provider',
      'completed by organizer',
    ]);
    for (const { status, by } of steps) {
      const [actor, other] = by === 'organizer' ? [organizer, provider] : [provider, organizer];
      expect(await told(other, status)).toMatchObject([{ targetPath: `bookings/${engagementId}` }]);
      expect(await told(actor, status)).toEqual([]);
      expect(await market.list('timeline', { kind: status })).toMatchObject([{ by }]);
    }
    expect(await market.get('events', event.id)).toMatchObject({ status: 'completed' });
    expect(await market.get('profiles', provider.id)).toMatchObject({ completedCount: 1 });
  });

  test('a step is refused out of turn, before the start and a second time', async () => {
    const { organizer, provider, event, engagementId } = await market.booking('accepted');
    const attempt = (actor, action) => outcomeOf(actor.call(action, { engagementId }));

    expect(await attempt(provider, 'confirmBooking')).toBe('wrong_step');
    await organizer.pay(engagementId);
    expect(await attempt(provider, 'markDelivered')).toBe('wrong_step');
    expect(await attempt(provider, 'confirmBooking')).toBe('allowed');
    expect(await attempt(provider, 'confirmBooking')).toBe('wrong_step');
    expect(await attempt(provider, 'markDelivered')).toBe('not_started');
    expect(await attempt(organizer, 'confirmComplete')).toBe('wrong_step');
    expect(await stored(engagementId)).toMatchObject({ status: 'confirmed', waitingOn: [] });
    expect(await told(organizer, 'confirmed')).toHaveLength(1);

    await market.start(event);
    expect(await stored(engagementId)).toMatchObject({ waitingOn: [provider.id] });
    expect(await attempt(provider, 'markDelivered')).toBe('allowed');
  });

  test("a planner can't take the other side's step, and a stranger finds nothing", async () => {
    const [organizer, provider, stranger] = [
      await market.join('planner'),
      await market.join('planner'),
      await market.join('planner'),
    ];
    const { engagementId } = await market.booking('deposit_paid', {
      organizer,
      provider,
      event: { needs: ['planning'] },
    });

    expect(await outcomeOf(organizer.call('confirmBooking', { engagementId }))).toBe('wrong_side');
    expect(await outcomeOf(provider.call('confirmComplete', { engagementId }))).toBe('wrong_side');
    expect(await outcomeOf(stranger.call('confirmBooking', { engagementId }))).toBe('not_found');
  });

  test('the balance can be paid after completion, once', async () => {
    const { organizer, provider, engagementId } = await market.booking('completed');
    await organizer.pay(engagementId);

    expect(await stored(engagementId)).toMatchObject({ status: 'completed', balancePaid: true });
    expect(await told(provider, 'balance_paid')).toMatchObject([{ money: { amount: 800_00 } }]);
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('nothing_due');
  });
});

describe('reconfirming', () => {
  test('a moved booking is held until its provider agrees to the latest change', async () => {
    const { organizer, provider, event, engagementId } = await market.booking('accepted');
    const reconfirm = eventRevision =>
      outcomeOf(provider.call('reconfirm', { engagementId, eventRevision }));
    expect(await reconfirm(0)).toBe('wrong_step');

    await moveBy(organizer, event, DAY);
    await moveBy(organizer, event, 2 * DAY);
    expect(await outcomeOf(organizer.pay(engagementId))).toBe('awaiting_reconfirmation');
    expect(await reconfirm(1)).toBe('event_changed');
    expect(await told(organizer, 'reconfirmed')).toEqual([]);

    expect(await reconfirm(2)).toBe('allowed');
    expect(await stored(engagementId)).toMatchObject({
      status: 'accepted',
      reconfirmFrom: null,
      availableFrom: event.startAt + 2 * DAY,
      availableTo: event.endAt + 2 * DAY,
      waitingOn: [organizer.id],
    });
    expect(await told(organizer, 'reconfirmed')).toHaveLength(1);
  });

  test.each([
    ['deposit_paid', 'confirmBooking'],
    ['confirmed', 'markDelivered'],
  ])('a %s booking keeps its status and deposit, and %s waits', async (status, action) => {
    const { organizer, provider, event, engagementId } = await market.booking(status);
    await moveBy(organizer, event, -HOUR);
    await market.start(event);

    expect(await outcomeOf(provider.call(action, { engagementId }))).toBe(
      'awaiting_reconfirmation',
    );
    expect(await stored(engagementId)).toMatchObject({
      status,
      paidAmount: 200_00,
      refundedAmount: 0,
    });
  });

  test('a venue cannot reconfirm into hours that it has given to another event', async () => {
    const provider = await market.join('venue');
    const needs = ['venue'];
    const first = await market.booking('accepted', { provider, event: { needs } });
    const { organizer, event, engagementId } = await market.booking('accepted', {
      provider,
      event: { needs, startAt: first.event.startAt + DAY },
    });

    await moveBy(organizer, event, -DAY + HOUR);
    expect(await outcomeOf(provider.call('reconfirm', { engagementId, eventRevision: 1 }))).toBe(
      'at_capacity',
    );
    await moveBy(organizer, event, -DAY + 6 * HOUR);
    expect(await outcomeOf(provider.call('reconfirm', { engagementId, eventRevision: 2 }))).toBe(
      'allowed',
    );
  });
});

describe('cancelling one engagement', () => {
  const cancel = (actor, engagementId, reason = 'other', note = '') =>
    outcomeOf(actor.call('cancelEngagement', { engagementId, reason, note }));

  test('the deposit goes back, the need reopens and earlier bidders are invited', async () => {
    const organizer = await market.join('owner');
    const [provider, rival] = [await market.join('vendor'), await market.join('vendor')];
    const event = await market.publish(organizer);
    await market.bid(rival, event.needId);
    const { id } = await market.accept(organizer, await market.bid(provider, event.needId));
    await organizer.pay(id);

    expect(await cancel(provider, id, 'emergency', ' Broke my arm ')).toBe('allowed');
    await market.settle();
    expect(await stored(id)).toMatchObject({
      status: 'cancelled',
      cancellation: { by: 'provider', reason: 'emergency', note: 'Broke my arm' },
      refundedAmount: 200_00,
      waitingOn: [],
    });
    expect(await market.get('needs', event.needId)).toMatchObject({
      status: 'open',
      acceptedBidId: null,
    });
    expect(await market.get('events', event.id)).toMatchObject({
      status: 'open',
      engagementIds: [],
    });
    expect(await told(rival, 'bid_again')).toHaveLength(1);
    expect(await told(provider, 'bid_again')).toEqual([]);

    expect(await cancel(provider, id)).toBe('wrong_step');
    expect(await told(organizer, 'cancelled')).toHaveLength(1);
    expect(await market.accept(organizer, await market.bid(rival, event.needId))).toMatchObject({
      status: 'accepted',
    });
  });

  test("the other side's reasons are refused", async () => {
    const { organizer, engagementId } = await market.booking('accepted');
    expect(await cancel(organizer, engagementId, 'deposit_unpaid')).toBe('choose_one');
    expect(await cancel(organizer, engagementId, 'budget')).toBe('allowed');
  });

  test('neither side can cancel after delivery', async () => {
    const { organizer, provider, engagementId } = await market.booking('delivered');
    expect(await cancel(organizer, engagementId)).toBe('wrong_step');
    expect(await cancel(provider, engagementId)).toBe('wrong_step');
  });

  test('the need closes instead when the event is over', async () => {
    const { provider, event, engagementId } = await market.booking('confirmed');
    await market.travelTo(event.endAt);
    expect(await cancel(provider, engagementId)).toBe('allowed');
    expect(await market.get('needs', event.needId)).toMatchObject({
      status: 'closed',
      acceptedBidId: null,
    });
  });
});

describe('the schedule', () => {
  const seventhDayOf = async id => stepTime(await stored(id), 'delivered') + 7 * DAY;

  test('a delivery completes itself once, just after seven days and not just before', async () => {
    const { organizer, provider, event, engagementId } = await market.booking('delivered');
    const due = await seventhDayOf(engagementId);

    await market.travelTo(due - MINUTE);
    await JOBS.autoComplete(market.backend, { engagementId });
    expect(await stored(engagementId)).toMatchObject({ status: 'delivered' });

    await market.travelTo(due);
    expect((await stored(engagementId)).steps.at(-1)).toMatchObject({
      status: 'completed',
      by: 'system',
    });
    await JOBS.autoComplete(market.backend, { engagementId });
    expect(await market.get('events', event.id)).toMatchObject({ status: 'completed' });
    expect(await market.get('users', provider.id)).toMatchObject({ completedCount: 1 });
    expect(await told(organizer, 'completed')).toHaveLength(1);
    expect(await told(provider, 'completed')).toHaveLength(1);
  });

  test('it works through more than a page, past a bad record and subjects that are gone', async () => {
    const { engagementId } = await market.booking('delivered');
    const due = await seventhDayOf(engagementId);
    await market.travelTo(due - HOUR);

    const batch = market.db.firestore.batch();
    batch.set(market.db.doc('engagements', 'damaged'), { id: 'damaged', eventId: '' });
    ['damaged', ...Array(205).fill('gone')].forEach((id, index) =>
      batch.set(jobsIn(market.db).doc(), {
        kind: 'autoComplete',
        payload: { engagementId: id },
        runAt: due - MINUTE + index,
        timed: true,
        attempts: 0,
      }),
    );
    await batch.commit();
    market.skew = due - Date.now();

    expect((await runDueJobs(market.backend)).failures).toHaveLength(1);
    expect(await stored(engagementId)).toMatchObject({ status: 'completed' });
    expect(await market.list('jobs', { kind: 'autoComplete' })).toMatchObject([
      { payload: { engagementId: 'damaged' }, attempts: 1 },
    ]);
  });
});
