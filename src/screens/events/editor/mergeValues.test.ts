import { mergeValues } from './mergeValues';
import { withPlan } from './planForm';

const LOCALE = 'en-US';
const CAKE = { key: 'cake', category: 'catering', note: '', budgetCap: null };
const BAND = { key: 'band', category: 'performance', note: '', budgetCap: null };
const BASE_PLAN = {
  title: 'Gala',
  description: '',
  startAt: Date.parse('2031-06-14T18:00Z'),
  endAt: Date.parse('2031-06-14T22:00Z'),
  timeZone: 'UTC',
  place: null,
  guestCount: 80,
  budget: null,
  currency: 'USD',
  visibility: 'private',
  shareAddress: false,
  client: '',
  needs: [CAKE],
};

const createPlan = changes => ({ ...BASE_PLAN, ...changes });
const createValues = (changes, basePlans = [BASE_PLAN]) =>
  withPlan({ needs: [], removedKeys: [], basePlans }, createPlan(changes), LOCALE);
const mergeChanges = (local, remote, { basePlans, resolutions } = {}) =>
  mergeValues(createValues(local, basePlans), createPlan(remote), LOCALE, resolutions);

test('changes to different fields are both kept', () => {
  const { merged } = mergeChanges({ title: 'Ball' }, { guestCount: 120 });
  expect(merged).toMatchObject({ title: 'Ball', guestCount: '120' });
});

test('the stored plan becomes the base', () => {
  const { merged } = mergeChanges({}, { guestCount: 120 });
  expect(merged.basePlans).toEqual([createPlan({ guestCount: 120 })]);
});

test('an invalid field keeps its text', () => {
  const values = { ...createValues({}), guestCount: 'about 90' };
  const { merged } = mergeValues(values, createPlan({ title: 'Ball' }), LOCALE);
  expect(merged).toMatchObject({ title: 'Ball', guestCount: 'about 90' });
});

test('the same value in another notation is no conflict', () => {
  const values = { ...createValues({}), guestCount: '1,200' };
  const { merged } = mergeValues(values, createPlan({ guestCount: 1200 }), LOCALE);
  expect(merged.guestCount).toBe('1,200');
});

test.each([
  ['title', { title: 'Ball' }, { title: 'Dance' }],
  [
    'times',
    { startAt: Date.parse('2031-06-14T21:00Z') },
    { endAt: Date.parse('2031-06-14T20:00Z') },
  ],
  ['budget', { budget: 500_00 }, { currency: 'JPY' }],
])('different changes to %s conflict', (group, local, remote) => {
  expect(mergeChanges(local, remote).conflicts).toMatchObject({ groups: [group], needKeys: [] });
});

test('resolutions decide each conflict', () => {
  const { merged } = mergeChanges(
    { title: 'Ball', guestCount: 90 },
    { title: 'Dance', guestCount: 120 },
    { resolutions: { title: 'local', guestCount: 'remote' } },
  );
  expect(merged).toMatchObject({ title: 'Ball', guestCount: '120' });
});

test.each([
  ['local', [], [CAKE, BAND]],
  ['remote', [CAKE, BAND], []],
])("a %s removal of a need merges with the other side's addition", (_, localNeeds, remoteNeeds) => {
  const { merged } = mergeChanges({ needs: localNeeds }, { needs: remoteNeeds });
  expect(merged.needs).toMatchObject([{ key: 'band' }]);
});

test('a need that one side edited and the other removed conflicts', () => {
  const { conflicts } = mergeChanges({ needs: [{ ...CAKE, note: 'Lemon' }] }, { needs: [] });
  expect(conflicts.needKeys).toEqual(['cake']);
});

test('with an unknown base, every difference conflicts', () => {
  const { conflicts } = mergeChanges({ title: 'Ball' }, { guestCount: 120 }, { basePlans: null });
  expect(conflicts.groups).toEqual(['title', 'guestCount']);
});

describe('after a queued save', () => {
  const basePlans = [BASE_PLAN, createPlan({ title: 'Ball' })];

  test('its changes and base are kept until it arrives', () => {
    const { merged } = mergeChanges({ title: 'Ball' }, {}, { basePlans });
    expect(merged).toMatchObject({ title: 'Ball', basePlans });
  });

  test("it stops being a base once another device's change makes the server refuse it", () => {
    const { merged } = mergeChanges({ title: 'Ball' }, { guestCount: 120 }, { basePlans });
    expect(merged.basePlans).toEqual([createPlan({ guestCount: 120 })]);
  });

  test('its arrival does not undo a later revert', () => {
    const { merged } = mergeChanges({ title: 'Gala' }, { title: 'Ball' }, { basePlans });
    expect(merged.title).toBe('Gala');
  });
});

describe("the device's own queued save is no conflict", () => {
  const mergeInOrder = (values, storedPlans) =>
    storedPlans.reduce(({ merged }, plan) => mergeValues(merged, plan, LOCALE), { merged: values });

  test("if the server replaced the time zone of its plans with the venue's", () => {
    const place = { timeZone: 'Asia/Tokyo' };
    const sentPlans = ['Gala', 'Ball'].map(title => createPlan({ title, place }));
    const storedPlans = sentPlans.map(plan => ({ ...plan, timeZone: place.timeZone }));
    const values = createValues({ title: 'Dance', place }, sentPlans);
    expect(mergeInOrder(values, storedPlans).merged).toMatchObject({
      title: 'Dance',
      basePlans: [storedPlans[1]],
    });
  });

  test.each([
    ['event', { title: 'Ball' }],
    ['needs', { needs: [{ ...CAKE, note: 'Lemon' }] }],
  ])('if the snapshot of its %s arrives first', (_, firstChanges) => {
    const queuedPlan = createPlan({ title: 'Ball', needs: [{ ...CAKE, note: 'Lemon' }] });
    const localChanges = { title: 'Dance', needs: [{ ...CAKE, note: 'Plum' }] };
    const values = createValues(localChanges, [BASE_PLAN, queuedPlan]);
    expect(mergeInOrder(values, [createPlan(firstChanges), queuedPlan]).merged).toMatchObject({
      title: 'Dance',
      needs: [{ note: 'Plum' }],
    });
  });
});
