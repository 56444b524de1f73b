import { newId } from '../../dev/actors';
import { needIdOf } from '../../domain/model/events';
import { market } from '../support/serverTest';

const bookOneOfTwoNeeds = status =>
  market.booking(status, { event: { needs: ['catering', 'decor'] } });

test('an unpaid engagement keeps the event in booking when another is paid', async () => {
  const facts = { needs: ['catering', 'catering'] };
  const { organizer, provider, event } = await market.booking('accepted', { event: facts });
  const second = await market.accept(organizer, await market.bid(provider, event.needIds[1]));

  await organizer.pay(second.id);

  expect(await market.get('events', event.id)).toMatchObject({
    status: 'booking',
    openNeedCount: 0,
    unpaidEngagementCount: 1,
  });
});

test('completing the last engagement closes the needs that are still open', async () => {
  const { event } = await bookOneOfTwoNeeds('completed');

  expect(await market.get('needs', event.needIds[1])).toMatchObject({
    status: 'closed',
    search: null,
  });
  expect(await market.get('events', event.id)).toMatchObject({
    status: 'completed',
    openNeedCount: 0,
    completedEngagementCount: 1,
  });
});

test('an event is confirmed when its end closes its only open need', async () => {
  const { event } = await bookOneOfTwoNeeds('confirmed');

  await market.travelTo(event.endAt);

  expect(await market.get('events', event.id)).toMatchObject({ status: 'confirmed', ended: true });
});

test('a draft stores its needs in the order of the latest plan', async () => {
  const organizer = await market.join('owner');
  const [eventId, plan] = [newId(), market.plan({ needs: ['catering', 'decor'] })];
  await organizer.call('saveDraft', { eventId, plan });
  const needs = plan.needs.toReversed();

  await organizer.call('saveDraft', { eventId, plan: { ...plan, needs } });

  const { needIds } = await market.get('events', eventId);
  expect(needIds).toEqual(needs.map(({ key }) => needIdOf(eventId, key)));
});
