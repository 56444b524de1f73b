import * as v from 'valibot';
import { faultsInPlan } from '../../../../domain/eventPlan';
import { placeAt } from '../../../../domain/geo';
import { refusalOfRule } from '../../../../domain/refusals';
import { blankValues, endAfterMove, omitExistingNeeds, planSchema, withPlan } from './planForm';

const NOW = Date.UTC(2031, 0);

function placeIn(timeZone, countryCode = 'US') {
  const town = { lat: 1, lng: 1, label: 'Town' };
  return placeAt({ placeId: 'town', city: 'Town', countryCode, timeZone, town }, '', town);
}

const blank = blankValues(placeIn('America/New_York'), NOW);

function read(typed, locale = 'en-US') {
  const values = { ...blank, title: 'Gala', guestCount: '80', ...typed };
  const schema = planSchema(values, locale, plan => faultsInPlan(plan, 'draft', NOW));
  const { output, issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  const faults = issues.map(issue => [v.getDotPath(issue), refusalOfRule(issue.message).code]);
  return { plan: output, faults: Object.fromEntries(faults) };
}

test('a form starts in the currency of the organizer’s country', () => {
  expect(blankValues(placeIn('Asia/Tokyo', 'JP'), NOW).currency).toBe('JPY');
});

test('times are read on the venue’s clock, not the organizer’s', () => {
  const times = { startAt: '2031-06-14T16:00', endAt: '2031-06-15T03:00' };
  expect(read({ place: placeIn('Europe/Rome'), ...times })).toMatchObject({
    plan: { startAt: Date.parse('2031-06-14T14:00Z'), endAt: Date.parse('2031-06-15T01:00Z') },
  });
});

test('a saved event opens on the venue’s clock', () => {
  const plan = { place: placeIn('Australia/Sydney'), startAt: Date.parse('2031-02-11T22:00Z') };
  expect(withPlan(blank, plan, 'en-US').startAt).toBe('2031-02-12T09:00');
});

test.each([
  ['America/New_York', '2031-03-09T02:30'],
  ['Atlantic/Azores', '2031-03-30T00:30'],
])('a time that the clocks skip in %s is refused', (timeZone, startAt) => {
  const { faults } = read({ place: placeIn(timeZone), startAt, endAt: '2031-04-01T12:00' });
  expect(faults).toEqual({ startAt: 'time_skipped' });
});

test('saving, reopening and saving changes nothing', () => {
  const needs = [{ key: 'a', category: 'decor', note: '', budgetCap: '8,50' }];
  const { plan } = read({ currency: 'EUR', budget: '1.200', guestCount: '1.500', needs }, 'es-ES');
  expect(plan).toMatchObject({ budget: 1200_00, guestCount: 1500, needs: [{ budgetCap: 8_50 }] });
  expect(read(withPlan(blank, plan, 'es-ES'), 'es-ES')).toEqual({ plan, faults: {} });
});

test('a date error shows together with the errors of other fields', () => {
  expect(read({ title: '   ', startAt: '2030-01-01T12:00' }).faults).toEqual({
    title: 'required',
    startAt: 'start_in_past',
  });
});

test('the end follows the start, unless it lay before it', () => {
  const [oldStart, newStart] = ['2031-05-01T22:00', '2031-05-08T21:00'];
  expect(endAfterMove('2031-05-02T03:00', oldStart, newStart)).toBe('2031-05-09T02:00');
  expect(endAfterMove('2031-05-01T03:00', oldStart, newStart)).toBe('2031-05-01T03:00');
});

test('a prefill omits the needs that the form already has', () => {
  const cake = { category: 'catering', note: 'Cake' };
  const drinks = { category: 'catering', note: 'Drinks' };
  expect(omitExistingNeeds([cake, drinks], { ...blank, needs: [cake] })).toEqual([drinks]);
});
