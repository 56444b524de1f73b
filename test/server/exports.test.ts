import { LARGE_EXPORT_ROW_COUNT } from '../../functions/src/payments/exports';
import { AWKWARD_TITLES, callOff, DECLINED } from '../support/books';
import { market, outcomeOf } from '../support/serverTest';

const textOf = ({ base64 }) => Buffer.from(base64, 'base64').toString();
const UTC_TIME = /\d{4}-\d\d-\d\d \d\d:\d\d/g;
const rowsOf = file => textOf(file).replace(UTC_TIME, 'TIME').trimEnd().split('\r\n');

/** A calendar file's properties, unfolded and unescaped as RFC 5545 says. */
function propertiesOf(file) {
  const lines = textOf(file)
    .replace(/\r\n[ \t]/g, '')
    .trimEnd()
    .split('\r\n');
  const unescaped = value => value.replace(/\\(.)/g, (_, mark) => (mark === 'n' ? '\n' : mark));
  return Object.fromEntries(
    lines
      .map(line => /^([A-Z-]+):(.*)$/.exec(line))
      .map(([, name, value]) => [name, unescaped(value)]),
  );
}

test('a calendar file holds the booking, and a later one replaces it', async () => {
  const startAt = Date.UTC(2091, 5, 14, 14);
  const { organizer, provider, event, engagementId } = await market.booking('confirmed', {
    event: { startAt },
  });
  const file = await provider.call('exportCalendar', { engagementId });
  const booked = propertiesOf(file);
  expect(file).toMatchObject({ fileName: 'bunting-booking.ics', mimeType: 'text/calendar' });
  expect(booked).toMatchObject({
    SUMMARY: 'Garden party',
    DTSTART: '20910614T140000Z',
    DTEND: '20910614T200000Z',
    LOCATION: event.place.formattedAddress,
    STATUS: 'CONFIRMED',
  });

  await callOff(organizer, engagementId);
  const cancelled = propertiesOf(await organizer.call('exportCalendar', { engagementId }));
  expect(cancelled).toMatchObject({ UID: booked.UID, STATUS: 'CANCELLED' });
  expect(Number(cancelled.SEQUENCE)).toBeGreaterThan(Number(booked.SEQUENCE));
});

test("an event's CSV has its charges and refunds; a provider's has all of theirs, in their language", async () => {
  const provider = await market.join('vendor', { name: 'Fig & Thyme', language: 'es' });
  expect(rowsOf(await provider.call('exportEarnings', {}))).toHaveLength(1);
  const { organizer, event, engagementId } = await market.booking('accepted', {
    provider,
    offer: { price: 299_98 },
  });
  await organizer.pay(engagementId, DECLINED);
  await organizer.pay(engagementId);
  await callOff(organizer, engagementId);
  await market.booking('deposit_paid', { provider, offer: { price: 10_003, currency: 'JPY' } });

  expect(rowsOf(await organizer.call('exportEventPayments', { eventId: event.id }))).toEqual([
    '\ufeffPaid on (UTC),Event,Service,Organizer,Provider,Payment,Currency,Paid,Refunded,Refunded on (UTC),Reference',
    `TIME,Garden party,Catering,Olive Hart,Fig & Thyme,Deposit,USD,60.00,60.00,TIME,charge_${engagementId}_2`,
  ]);
  expect(rowsOf(await provider.call('exportEarnings', {}))).toEqual([
    expect.stringContaining('Fecha de pago (UTC),Evento'),
    expect.stringContaining('Anticipo,USD,60.00,60.00,TIME'),
    expect.stringContaining('Anticipo,JPY,2001,0,,'),
  ]);
});

test.each([LARGE_EXPORT_ROW_COUNT, LARGE_EXPORT_ROW_COUNT + 5])(
  'a CSV of %i charges lists each once',
  async chargeCount => {
    const { provider, engagementId } = await market.booking('deposit_paid');
    await market.cloneCharge(engagementId, chargeCount - 1);
    const expectedRefs = (await market.list('payments')).map(({ providerRef }) => providerRef);

    const [, ...rows] = rowsOf(await provider.call('exportEarnings', {}));

    expect(rows.map(row => row.split(',').at(-1)).sort()).toEqual(expectedRefs.sort());
  },
);

test('a CSV names an organizer who appears only after the first page', async () => {
  const { provider, engagementId } = await market.booking('deposit_paid');
  await market.cloneCharge(engagementId, LARGE_EXPORT_ROW_COUNT);
  const organizer = await market.join('owner', { name: 'Zoe Lund' });
  // The export reads the newest charges first.
  await market.db
    .doc('payments', `${engagementId}_1`)
    .update({ ownerId: organizer.id, chargedAt: 1 });

  const rows = rowsOf(await provider.call('exportEarnings', {}));

  expect(rows.filter(row => row.includes('Zoe Lund'))).toHaveLength(1);
});

test('titles stay text in both files, and a formula is never one', async () => {
  const people = {
    organizer: await market.join('owner', { name: '@SUM(A1)' }),
    provider: await market.join('vendor'),
  };
  for (const title of AWKWARD_TITLES) {
    const { engagementId } = await market.booking('deposit_paid', { ...people, event: { title } });
    const { SUMMARY, DESCRIPTION } = propertiesOf(
      await people.provider.call('exportCalendar', { engagementId }),
    );
    expect(SUMMARY).toBe(title);
    expect(DESCRIPTION).toContain(`Event: ${title}\n`);
  }

  const [, ...rows] = rowsOf(await people.provider.call('exportEarnings', {}));
  expect(rows.map(row => row.slice('TIME,'.length, row.indexOf(",Catering,'@SUM(A1),")))).toEqual([
    "'=1+1",
    '<b>Gala</b>',
    '{{count}} {{amount}} $t(common.appName) $&',
    '"Dinner; then ""dancing"",\n=2+2 \\ 派对 🎉"',
  ]);
});

test("nobody exports someone else's booking or event", async () => {
  const { event, engagementId } = await market.booking('deposit_paid');
  const stranger = await market.join('planner');
  expect(await outcomeOf(stranger.call('exportCalendar', { engagementId }))).toBe('not_found');
  expect(await outcomeOf(stranger.call('exportEventPayments', { eventId: event.id }))).toBe(
    'not_found',
  );
  expect(rowsOf(await stranger.call('exportEarnings', {}))).toHaveLength(1);
});
