import { groupOf } from '../../domain/eventGroups';
import { DAY, HOUR } from '../../domain/time';
import { market, outcomeOf } from '../support/serverTest';

const NEEDS = ['catering', 'performance', 'venue'];
const why = { reason: 'plans_changed', note: 'We are moving abroad.' };

async function cancel({ organizer, event }) {
  await organizer.call('cancelEvent', { eventId: event.id, ...why });
  await market.settle();
}

async function complete({ organizer, event }) {
  await organizer.call('completeEvent', { eventId: event.id });
  await market.settle();
}

/** The caterer has confirmed, the band is paid but has not, and a hall's bid is pending. */
async function busyEvent() {
  const [band, hall] = [await market.join('performer'), await market.join('venue')];
  const facts = { needs: NEEDS, visibility: 'public' };
  const booking = await market.booking('confirmed', { event: facts });
  const { organizer, event } = booking;
  const music = await market.accept(organizer, await market.bid(band, event.needIds[1]));
  await organizer.pay(music.id);
  const pending = await market.bid(hall, event.needIds[2]);
  const standing = async () => ({
    event: await market.get('events', event.id),
    needs: (await market.list('needs')).map(({ status }) => status),
    catering: await market.get('engagements', booking.engagementId),
    music: await market.get('engagements', music.id),
    hall: await market.get('bids', pending.id),
  });
  return { ...booking, standing };
}

const REFUNDED = { status: 'cancelled', refundedAmount: 200_00 };

describe('cancelling', () => {
  test('expires bids, refunds deposits and withdraws the listing, once', async () => {
    const busy = await busyEvent();
    await cancel(busy);
    const notified = await market.list('notifications');
    await cancel(busy);

    expect(await busy.standing()).toMatchObject({
      event: { status: 'cancelled', cancellation: { by: 'organizer', ...why } },
      needs: ['closed', 'closed', 'closed'],
      catering: { ...REFUNDED, cancellation: why },
      music: REFUNDED,
      hall: { status: 'expired' },
    });
    expect(await market.list('listings')).toEqual([]);
    expect(await market.list('notifications')).toEqual(notified);
    expect(await outcomeOf(complete(busy))).toBe('event_closed');
  });

  test('after the start holds a confirmed provider’s refund for 48 hours', async () => {
    const busy = await busyEvent();
    await market.start(busy.event);
    await cancel(busy);
    await market.travelTo(market.now() + 47 * HOUR);
    expect(await busy.standing()).toMatchObject({
      catering: { status: 'cancelled', refundedAmount: 0 },
      music: REFUNDED,
    });

    await market.travelTo(market.now() + HOUR);
    expect(await busy.standing()).toMatchObject({ catering: REFUNDED });
  });

  test('leaves a delivered engagement to keep its deposit and complete', async () => {
    const booking = await market.booking('delivered');
    await cancel(booking);
    await market.travelTo(market.now() + 7 * DAY);
    expect(await market.list('engagements')).toMatchObject([
      { status: 'completed', refundedAmount: 0 },
    ]);
    expect(await market.list('events')).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('marking complete', () => {
  test('records a forgotten delivery and winds up the rest, once', async () => {
    const busy = await busyEvent();
    expect(await outcomeOf(complete(busy))).toBe('not_started');
    await market.start(busy.event);
    await complete(busy);
    await complete(busy);

    const standing = await busy.standing();
    expect(standing).toMatchObject({
      event: { status: 'completed' },
      needs: ['filled', 'closed', 'closed'],
      music: REFUNDED,
      hall: { status: 'expired' },
    });
    expect(standing.catering.steps.slice(3)).toMatchObject([
      { status: 'delivered', by: 'organizer' },
      { status: 'completed', by: 'organizer' },
    ]);
    expect(await market.get('users', busy.organizer.id)).toMatchObject({ eventsCompleted: 1 });
    expect(await outcomeOf(cancel(busy))).toBe('event_closed');
  });

  test('needs a confirmed engagement', async () => {
    const booking = await market.booking('deposit_paid');
    await market.start(booking.event);
    expect(await outcomeOf(complete(booking))).toBe('nothing_to_complete');
  });

  test('waits for a reported problem', async () => {
    const booking = await market.booking('delivered');
    const { organizer, engagementId } = booking;
    await organizer.call('reportProblem', { engagementId, text: 'Half the food never came.' });
    expect(await outcomeOf(complete(booking))).toBe('problem_open');
  });
});

describe('the schedule', () => {
  test('asks for delivery at the start, and drops all that is unconfirmed at the end', async () => {
    const busy = await busyEvent();
    await market.start(busy.event);
    expect(await busy.standing()).toMatchObject({
      event: { ended: false },
      catering: { waitingOn: [busy.provider.id] },
      hall: { status: 'pending' },
    });

    await market.travelTo(busy.event.endAt);
    expect(await busy.standing()).toMatchObject({
      event: { ended: true, status: 'confirmed' },
      needs: ['filled', 'closed', 'closed'],
      catering: { status: 'confirmed' },
      music: { ...REFUNDED, cancellation: { by: 'system', reason: 'event_ended' } },
      hall: { status: 'expired' },
    });
  });

  test('ends a postponed event at its new end, and files it under Ended', async () => {
    const organizer = await market.join('owner');
    const { id: eventId, plan, endAt } = await market.publish(organizer);
    await organizer.call('editEvent', { eventId, plan: { ...plan, endAt: endAt + DAY } });

    await market.travelTo(endAt);
    expect(groupOf(await market.get('events', eventId))).toBe('open');
    await market.travelTo(endAt + DAY);
    expect(groupOf(await market.get('events', eventId))).toBe('ended');
  });

  test('holds the refund of a provider whose event was moved while they worked', async () => {
    const { organizer, event, engagementId } = await market.booking('confirmed');
    const plan = { ...event.plan, endAt: event.endAt + HOUR };
    await market.start(event);
    await organizer.call('editEvent', { eventId: event.id, plan });

    await market.travelTo(plan.endAt);
    expect(await market.get('engagements', engagementId)).toMatchObject({
      status: 'cancelled',
      refundedAmount: 0,
    });
    await market.travelTo(market.now() + 48 * HOUR);
    expect(await market.get('engagements', engagementId)).toMatchObject(REFUNDED);
  });
});
