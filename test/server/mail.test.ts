import { HOUR } from '../../domain/time';
import { AWKWARD_TITLES, callOff } from '../support/books';
import { injectFault, settleDespiteFaults } from '../support/faults';
import { market } from '../support/serverTest';

jest.mock('firebase-functions/logger');

const inboxOf = async ({ email }) =>
  (await market.list('localMail', { to: email })).sort((a, b) => a.sentAt - b.sentAt);
const subjectsOf = async actor => (await inboxOf(actor)).map(({ subject }) => subject);

test('the payer gets a receipt for the deposit and for the balance', async () => {
  const { organizer, provider, engagementId } = await market.booking('delivered');
  await organizer.pay(engagementId);
  await market.settle();

  expect(await subjectsOf(organizer)).toEqual([
    'Receipt for $200.00: Garden party',
    'Receipt for $800.00: Garden party',
  ]);
  const [{ text }] = await inboxOf(organizer);
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'Paid: $200.00',
      `Reference: charge_${engagementId}_1`,
      'Provider: Fig & Thyme',
      'Agreed price: $1,000.00',
    ]),
  );
  expect(await inboxOf(provider)).toEqual([]);
});

test('both sides hear of a cancellation, each in their own language', async () => {
  const provider = await market.join('vendor', { language: 'es' });
  const { organizer, engagementId } = await market.booking('deposit_paid', { provider });
  await callOff(organizer, engagementId, 'The hall flooded.');
  await market.settle();

  const [, english] = await inboxOf(organizer);
  expect(english.subject).toBe('Booking cancelled: Garden party');
  expect(english.text).toMatch(
    'You cancelled this booking.\nReason: Another reason\nNote: The hall flooded.',
  );
  expect(english.text).toMatch('The $200.00 that was paid is being refunded');
  const [spanish] = await inboxOf(provider);
  expect(spanish.subject).toBe('Reserva cancelada: Garden party');
  expect(spanish.text).toMatch(/^El organizador canceló esta reserva\..*200,00\sUS\$/s);
});

test('a notice promises no refund when nothing was paid or the refund is held', async () => {
  const unpaid = await market.booking();
  await callOff(unpaid.provider, unpaid.engagementId);
  const late = await market.booking('confirmed');
  await market.start(late.event);
  await callOff(late.organizer, late.engagementId);
  await market.settle();

  expect((await inboxOf(unpaid.organizer))[0].text).not.toMatch('refund');
  expect((await inboxOf(late.provider))[0].text).toMatch('the refund of $200.00 is on hold');
});

test.each(AWKWARD_TITLES)(
  'the title %j stays plain text, and the subject one line',
  async title => {
    const { organizer } = await market.booking('deposit_paid', { event: { title } });
    const [{ subject, text }] = await inboxOf(organizer);
    expect(subject).toBe(`Receipt for $200.00: ${title.replace('\n', ' ')}`);
    expect(text).toContain(`Event: ${title}\n`);
  },
);

test('a deleted account is refunded, gets no mail and is not named', async () => {
  const { organizer, provider } = await market.booking('deposit_paid');
  await organizer.call('deleteAccount', {});
  await market.settle();

  expect(await market.list('payments')).toMatchObject([{ status: 'refunded' }]);
  expect(await market.list('notifications', { type: 'refunded' })).toEqual([]);
  const notices = await market.list('localMail', { subject: 'Booking cancelled: Garden party' });
  expect(notices).toMatchObject([{ to: provider.email }]);
  expect(notices[0].text).toMatch('Organizer: Deleted user');
});

test('while mail is down, money still moves, and each mail arrives once afterwards', async () => {
  const { organizer, provider, engagementId } = await market.booking();
  const outage = injectFault(market, 'mail', 'send');
  await organizer.pay(engagementId);
  await callOff(provider, engagementId);
  expect(await settleDespiteFaults(market)).toBe(2);
  expect(await market.list('payments')).toMatchObject([{ status: 'refunded' }]);
  expect(await market.list('localMail')).toEqual([]);

  outage.heal();
  injectFault(market, 'mail', 'send', { times: 2, when: 'after' });
  await settleDespiteFaults(market, HOUR);
  expect(await settleDespiteFaults(market, HOUR)).toBe(0);
  expect((await subjectsOf(organizer)).sort()).toEqual([
    'Booking cancelled: Garden party',
    'Receipt for $200.00: Garden party',
  ]);
  expect(await subjectsOf(provider)).toEqual(['Booking cancelled: Garden party']);
});
