import { DAY, HOUR } from '../../domain/time';
import { market, outcomeOf } from '../support/serverTest';

const eventId = 'draft1';

test('a draft needs no place or needs, and reaches no provider', async () => {
  const [organizer] = [await market.join('owner'), await market.join('vendor')];
  await organizer.call('saveDraft', { eventId, plan: market.plan({ place: null, needs: [] }) });
  await organizer.call('saveDraft', { eventId, plan: market.plan({ visibility: 'public' }) });
  await market.settle();

  expect(await market.list('events')).toMatchObject([{ status: 'draft', openNeedCount: 1 }]);
  expect(await market.list('matches')).toEqual([]);
  expect(await market.list('listings')).toEqual([]);
});

test('a plan that breaks a rule is refused and stores nothing', async () => {
  const organizer = await market.join('owner');
  const outcome = (action, facts) =>
    outcomeOf(organizer.call(action, { eventId, plan: market.plan(facts) }));
  const twins = [1, 2].map(() => ({ key: 'same', category: 'decor' }));

  expect(await outcome('saveDraft', { startAt: market.now() - HOUR })).toBe('start_in_past');
  expect(await outcome('saveDraft', { endAt: market.now() + DAY })).toBe('end_before_start');
  expect(await outcome('saveDraft', { title: '   ' })).toBe('required');
  expect(await outcome('saveDraft', { needs: twins })).toBe('invalid');
  expect(await outcome('saveDraft', { needs: Array(21).fill('decor') })).toBe('too_many');
  expect(await outcome('publishEvent', { place: null })).toBe('place_required');
  expect(await outcome('publishEvent', { needs: [] })).toBe('needs_required');
  expect(await market.list('events')).toEqual([]);
});

test('a late save or deletion never unpublishes', async () => {
  const organizer = await market.join('owner');
  const { plan, needId, ...event } = await market.publish(organizer);
  const outcome = (action, input) =>
    outcomeOf(organizer.call(action, { eventId: event.id, ...input }));

  expect(await outcome('saveDraft', { plan })).toBe('allowed');
  expect(await outcome('publishEvent', { plan })).toBe('allowed');
  expect(await outcome('saveDraft', { plan: { ...plan, title: 'Older' } })).toBe(
    'already_published',
  );
  expect(await outcome('deleteDraft')).toBe('already_published');
  expect(await market.get('events', event.id)).toEqual(event);
  expect(await market.list('timeline')).toHaveLength(1);
});

test('only its owner deletes a draft, with its needs, and may do so twice', async () => {
  const [organizer, stranger] = [await market.join('owner'), await market.join('planner')];
  const plan = market.plan({ needs: ['catering', 'decor'] });
  await organizer.call('saveDraft', { eventId, plan });

  expect(await outcomeOf(stranger.call('saveDraft', { eventId, plan }))).toBe('not_found');
  expect(await outcomeOf(stranger.call('deleteDraft', { eventId }))).toBe('not_found');
  await organizer.call('deleteDraft', { eventId });
  await organizer.call('deleteDraft', { eventId });
  expect([...(await market.list('events')), ...(await market.list('needs'))]).toEqual([]);
});

test('what is done to a published event cannot be done to a draft', async () => {
  const organizer = await market.join('owner');
  const plan = market.plan();
  await organizer.call('saveDraft', { eventId, plan });
  const inputs = {
    editEvent: { eventId, plan },
    closeNeed: { needId: `${eventId}-n0` },
    cancelEvent: { eventId, reason: 'other', note: '' },
    completeEvent: { eventId },
  };
  for (const [action, input] of Object.entries(inputs))
    expect(await outcomeOf(organizer.call(action, input))).toBe('not_published');
});
