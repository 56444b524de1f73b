import { range, sumBy } from 'es-toolkit';
import { Query } from 'firebase-admin/firestore';
import { newId } from '../../dev/actors';
import { RATES } from '../../domain/rates';
import { DAY, MINUTE } from '../../domain/time';
import { LARGE_EXPORT_ROW_COUNT } from '../../functions/src/payments/exports';
import { ONE_PIXEL_GIF } from '../model/commands/photos';
import { revise } from '../support/bidders';
import { market, outcomeOf } from '../support/serverTest';

afterEach(() => jest.restoreAllMocks());

/** For each rate, a call that counts towards it. `index` makes each call differ from the last. */
const RATED_CALLS = {
  newDraft: ({ organizer, event }) =>
    organizer.call('saveDraft', { eventId: newId(), plan: event.plan }),
  publish: ({ organizer, event }) =>
    organizer.call('publishEvent', { eventId: newId(), plan: event.plan }),
  edit: ({ organizer, event }, index) =>
    organizer.call('editEvent', { eventId: event.id, plan: { ...event.plan, guestCount: index } }),
  bid: ({ provider, pendingBid }, index) =>
    revise(market, provider, pendingBid, { price: index * 100_00 }),
  pay: ({ organizer, engagementId }) => organizer.call('createIntent', { engagementId }),
  async largeExport({ organizer, provider, engagementId }, index) {
    if (index === 1) await organizer.pay(engagementId);
    await market.cloneCharge(engagementId, LARGE_EXPORT_ROW_COUNT);
    return provider.call('exportEarnings', {});
  },
  message: ({ provider, bid }) =>
    provider.call('sendMessage', { bidId: bid.id, messageId: newId(), text: 'Hello' }),
  upload: ({ provider }) =>
    provider.call('uploadPhoto', { photoId: newId(), albumId: null, base64: ONE_PIXEL_GIF }),
  code: ({ provider }, index) => provider.call('sendPhoneCode', { phone: `+1512555010${index}` }),
  serviceArea: ({ provider }, index) =>
    provider.call('saveProfile', {
      ...provider.profile,
      service: { ...provider.profile.service, serviceRadiusKm: index },
    }),
  block: ({ organizer, provider }, index) =>
    organizer.call('setBlocked', { userId: provider.id, blocked: index % 2 === 1 }),
  report: ({ organizer, provider }) =>
    organizer.call('report', {
      target: { kind: 'person', id: provider.id },
      reason: 'spam',
      note: '',
    }),
};

test.each(Object.keys(RATES))(
  'past the %s rate, a call is refused with the minutes to wait',
  async name => {
    const booking = await market.booking('accepted', {
      event: { needs: ['catering', 'catering'] },
    });
    const pendingBid = await market.bid(booking.provider, booking.event.needIds[1]);
    const makeCall = index => RATED_CALLS[name]({ ...booking, pendingBid }, index);
    const { window } = RATES[name];
    jest.replaceProperty(RATES[name], 'limit', 2);
    // The calls above were counted in a window that has ended by now.
    let now = market.now() + DAY;
    market.backend.clock = () => now;

    await makeCall(1);
    await makeCall(2);
    await expect(makeCall(3)).rejects.toMatchObject({
      refusal: { code: 'rate_limited', values: { count: window / MINUTE } },
    });
    now += window - 1;
    expect(await outcomeOf(makeCall(3))).toBe('rate_limited');
    now += 1;
    expect(await outcomeOf(makeCall(3))).toBe('allowed');
  },
);

test('past the newDraft rate, an existing draft can still be saved', async () => {
  jest.replaceProperty(RATES.newDraft, 'limit', 1);
  const organizer = await market.join('owner');
  await organizer.call('saveDraft', { eventId: 'draft', plan: market.plan() });
  await organizer.call('saveDraft', { eventId: 'draft', plan: market.plan({ title: 'Gala' }) });
  expect(await market.get('events', 'draft')).toMatchObject({ title: 'Gala' });
});

test('past the largeExport rate, a small export is still allowed', async () => {
  jest.replaceProperty(RATES.largeExport, 'limit', 0);
  const { provider } = await market.booking('deposit_paid');
  expect(await outcomeOf(provider.call('exportEarnings', {}))).toBe('allowed');
});

describe('a large export', () => {
  let exportEarnings;

  beforeEach(async () => {
    const { provider, engagementId } = await market.booking('deposit_paid');
    await market.cloneCharge(engagementId, 2 * LARGE_EXPORT_ROW_COUNT);
    exportEarnings = () => outcomeOf(provider.call('exportEarnings', {}));
    jest.replaceProperty(RATES.largeExport, 'limit', 1);
  });

  test('reads only the first page when it is past the rate', async () => {
    await exportEarnings();
    const querySpy = jest.spyOn(Query.prototype, 'get');
    await exportEarnings();
    const snapshots = await Promise.all(querySpy.mock.results.map(({ value }) => value));
    expect(sumBy(snapshots, ({ size }) => size)).toBe(LARGE_EXPORT_ROW_COUNT);
  });

  test('does not exceed the rate when several are requested simultaneously', async () => {
    const outcomes = await Promise.all(range(3).map(exportEarnings));
    expect(outcomes.sort()).toEqual(['allowed', 'rate_limited', 'rate_limited']);
  });
});

test('an event takes 20 needs, and the refusal of 21 names the limit', async () => {
  const organizer = await market.join('owner');
  const saveDraft = needCount =>
    organizer.call('saveDraft', {
      eventId: 'draft',
      plan: market.plan({ needs: Array(needCount).fill('catering') }),
    });
  expect(await outcomeOf(saveDraft(20))).toBe('allowed');
  await expect(saveDraft(21)).rejects.toMatchObject({
    refusal: { code: 'too_many', field: 'plan.needs', values: { limit: 20 } },
  });
});

test('the refusal of an overlong tag names the limit', async () => {
  await expect(
    market.join('vendor', { service: { tags: ['x'.repeat(31)] } }),
  ).rejects.toMatchObject({
    refusal: { code: 'tag_too_long', field: 'service.tags', values: { limit: 30 } },
  });
});
