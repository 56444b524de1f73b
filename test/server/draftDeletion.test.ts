import { market, outcomeOf } from '../support/serverTest';

const eventId = 'gala';
let organizer;
let basePlan;
let storedPlan;

beforeEach(async () => {
  organizer = await market.join('owner');
  basePlan = market.plan();
  storedPlan = { ...basePlan, needs: [{ ...basePlan.needs[0], note: 'Outdoors' }] };
  await organizer.call('saveDraft', { eventId, plan: storedPlan });
});

const deleteDraft = input => outcomeOf(organizer.call('deleteDraft', { eventId, ...input }));

test('a deletion is refused after another device changed a need', async () => {
  expect(await deleteDraft({ basePlans: [basePlan] })).toBe('edit_conflict');
  expect(await market.get('events', eventId)).toBeDefined();
});

test("a deletion removes the device's own save whose response was lost", async () => {
  await deleteDraft({ basePlans: [basePlan, storedPlan] });
  expect(await market.get('events', eventId)).toBeUndefined();
});

test('a deletion removes a draft without needs', async () => {
  const plan = { ...basePlan, needs: [] };
  await organizer.call('saveDraft', { eventId, plan });
  await deleteDraft({ basePlans: [plan] });
  expect(await market.get('events', eventId)).toBeUndefined();
});

test('an outbox entry without basePlans deletes any version', async () => {
  await deleteDraft({});
  expect(await market.get('events', eventId)).toBeUndefined();
});
