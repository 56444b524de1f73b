import { DAY } from '../../domain/time';
import { market } from '../support/serverTest';

const getHeldSlots = async provider =>
  Object.values((await market.get('heldSlots', provider.id)).byEngagementId);

async function postponeEvent(organizer, { id, plan }) {
  const times = { startAt: plan.startAt + DAY, endAt: plan.endAt + DAY };
  await organizer.call('editEvent', { eventId: id, plan: { ...plan, ...times } });
  return times;
}

test('each accepted bid adds the times of its event', async () => {
  const { provider, event: first } = await market.booking();
  const { event: second } = await market.booking('accepted', {
    provider,
    event: { startAt: first.startAt + DAY },
  });
  const expected = [first, second].map(({ id, startAt, endAt }) => ({ id, startAt, endAt }));
  expect(new Set(await getHeldSlots(provider))).toEqual(new Set(expected));
});

test('cancelling a booking removes its slot', async () => {
  const { provider, engagementId } = await market.booking();
  await provider.call('cancelEngagement', { engagementId, reason: 'unavailable', note: '' });
  expect(await getHeldSlots(provider)).toEqual([]);
});

test('delivering a booking removes its slot', async () => {
  const { provider } = await market.booking('delivered');
  expect(await getHeldSlots(provider)).toEqual([]);
});

test('a postponed event holds no slot before the provider reconfirms', async () => {
  const { organizer, provider, event } = await market.booking();
  await postponeEvent(organizer, event);
  expect(await getHeldSlots(provider)).toEqual([]);
});

test('reconfirming holds the new times', async () => {
  const { organizer, provider, event, engagementId } = await market.booking();
  const times = await postponeEvent(organizer, event);
  await provider.call('reconfirm', { engagementId, eventRevision: 1 });
  expect(await getHeldSlots(provider)).toEqual([{ id: event.id, ...times }]);
});
