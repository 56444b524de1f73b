import { DAY, venueDay } from '../../domain/time';
import { market, outcomeOf } from '../support/serverTest';

let provider;
beforeEach(async () => {
  provider = await market.join('performer');
});

const settings = () => market.get('providerSettings', provider.id);
const inDays = count => venueDay(Date.now() + count * DAY, 'UTC');
const block = (days, blocked = true) => provider.call('setDaysBlocked', { days, blocked });
const TEMPLATE = {
  name: 'Evening set',
  pricing: 'flat',
  amount: 900_00,
  currency: 'USD',
  terms: '',
};
const saveTemplate = (templateId, changes) =>
  provider.call('saveTemplate', { templateId, ...TEMPLATE, ...changes });

test('capacity starts at one for a performer and unlimited for a vendor, and can be changed', async () => {
  const vendor = await market.join('vendor');
  expect((await market.get('providerSettings', vendor.id)).capacity).toBeNull();
  expect((await settings()).capacity).toBe(1);
  for (const capacity of [3, null]) {
    await provider.call('setCapacity', { capacity });
    expect((await settings()).capacity).toBe(capacity);
  }
  expect(await outcomeOf(provider.call('setCapacity', { capacity: 0 }))).toBe('too_small');
});

test('days are blocked once each, in order, and past ones are dropped', async () => {
  await block([inDays(30), inDays(2), inDays(30)]);
  await block([inDays(2), inDays(20)]);
  expect((await settings()).blockedDays).toEqual([inDays(2), inDays(20), inDays(30)]);
  await market.travelTo(Date.now() + 10 * DAY);
  await block([inDays(20)], false);
  expect((await settings()).blockedDays).toEqual([inDays(30)]);
});

test('a day that does not exist and a day past the limit are refused', async () => {
  for (const day of ['2031-02-30', '14/06/2031', ''])
    expect(await outcomeOf(block([day]))).toBe('time_invalid');
  await block(Array.from({ length: 730 }, (_, index) => inDays(index)));
  expect(await outcomeOf(block([inDays(730)]))).toBe('too_many_blocked_days');
  expect(await outcomeOf(block([inDays(5)], false))).toBe('allowed');
});

test('templates keep their place when edited, up to ten', async () => {
  for (const id of 'abcdefghij') await saveTemplate(id);
  expect(await outcomeOf(saveTemplate('k'))).toBe('too_many_templates');
  expect(await outcomeOf(saveTemplate('b', { name: '   ' }))).toBe('required');

  await saveTemplate('b', { name: ' By the head ', pricing: 'per_guest', amount: 12_50 });
  await provider.call('deleteTemplate', { templateId: 'a' });
  await provider.call('deleteTemplate', { templateId: 'a' });
  const { templates } = await settings();
  expect(templates).toHaveLength(9);
  expect(templates[0]).toEqual({
    ...TEMPLATE,
    id: 'b',
    name: 'By the head',
    pricing: 'per_guest',
    amount: 12_50,
  });
});

test('a planner who offers no service has no settings to change', async () => {
  provider = await market.join('planner', { service: null });
  expect(await outcomeOf(provider.call('setPaused', { paused: true }))).toBe('not_found');
  expect(await outcomeOf(block([inDays(1)]))).toBe('not_found');
  expect(await outcomeOf(saveTemplate('a'))).toBe('not_found');
});
