import { market, outcomeOf } from '../support/serverTest';

const eventId = 'gala';
let organizer;
let basePlan;

beforeEach(async () => {
  organizer = await market.join('owner');
  basePlan = market.plan({ needs: ['catering', 'decor'] });
});

const savePlan = (action, changes, basePlans) =>
  organizer.call(action, { eventId, plan: { ...basePlan, ...changes }, basePlans });

describe.each([
  { action: 'saveDraft', createAction: 'saveDraft', remoteAction: 'saveDraft' },
  { action: 'publishEvent', createAction: 'saveDraft', remoteAction: 'saveDraft' },
  { action: 'editEvent', createAction: 'publishEvent', remoteAction: 'editEvent' },
])('$action', ({ action, createAction, remoteAction }) => {
  const saveRemotely = changes => savePlan(remoteAction, changes, [basePlan]);
  const saveTitle = basePlans => outcomeOf(savePlan(action, { title: 'Gala' }, basePlans));

  beforeEach(() => savePlan(createAction, {}, []));

  test('replaces the version that it is based on', async () => {
    await saveTitle([basePlan]);
    expect(await market.get('events', eventId)).toMatchObject({ title: 'Gala' });
  });

  test('is refused and writes nothing after another device changed the event', async () => {
    await saveRemotely({ guestCount: 120 });
    const expectedEvent = await market.get('events', eventId);
    expect(await saveTitle([basePlan])).toBe('edit_conflict');
    expect(await market.get('events', eventId)).toEqual(expectedEvent);
  });

  test('is refused after another device changed only a need', async () => {
    await saveRemotely({ needs: basePlan.needs.map(need => ({ ...need, note: 'Outdoors' })) });
    expect(await saveTitle([basePlan])).toBe('edit_conflict');
  });

  test("replaces the device's own save whose response was lost", async () => {
    await saveRemotely({ title: 'Ball' });
    expect(await saveTitle([basePlan, { ...basePlan, title: 'Ball' }])).toBe('allowed');
  });

  test('is allowed if another device made the same change', async () => {
    await saveRemotely({ title: 'Gala' });
    expect(await saveTitle([basePlan])).toBe('allowed');
  });

  test('is refused if its base is unknown', async () => {
    expect(await saveTitle(null)).toBe('edit_conflict');
  });
});

test('a stored outbox entry without basePlans still syncs', async () => {
  await savePlan('saveDraft', {}, []);
  await organizer.call('saveDraft', { eventId, plan: { ...basePlan, title: 'Gala' } });
  expect(await market.get('events', eventId)).toMatchObject({ title: 'Gala' });
});

test("a base plan matches although the server replaced its time zone with the venue's", async () => {
  basePlan.timeZone = 'Asia/Tokyo';
  await savePlan('saveDraft', {}, []);
  expect(await outcomeOf(savePlan('saveDraft', { title: 'Gala' }, [basePlan]))).toBe('allowed');
});

test('a booking made since the form opened is no conflict', async () => {
  const { event } = await market.booking('deposit_paid', { organizer });
  const input = {
    eventId: event.id,
    plan: { ...event.plan, title: 'Gala' },
    basePlans: [event.plan],
  };
  expect(await outcomeOf(organizer.call('editEvent', input))).toBe('allowed');
});

test('a base plan omits the closed needs', async () => {
  await savePlan('publishEvent', {}, []);
  await organizer.call('closeNeed', { needId: `${eventId}-n1` });
  basePlan.needs.pop();
  expect(await outcomeOf(savePlan('editEvent', { title: 'Gala' }, [basePlan]))).toBe('allowed');
});
