import { DAY, HOUR } from '../../domain/time';
import { bringForward } from '../../dev/functions/timeTravel';
import { expect, test } from '../support/browserTest';
import { pickPlace } from '../support/pickPlace';

const LONG_VENUE =
  'Sala degli Specchi, Palazzo delle Esposizioni e dei Congressi, second floor by the garden staircase, entrance beside the fountain, Via della Conciliazione 184';
const IN_NEW_YORK = { timezoneId: 'America/New_York' };

test('acceptance checks 2 and 10: a past start blocks a draft; once published, its long address shows in full', async ({
  market,
  phoneOf,
}) => {
  const owner = await market.join('owner');
  const phone = await phoneOf(owner, IN_NEW_YORK);
  await phone.sees('Create your first event');
  await phone.inspect('my-events-empty');

  await phone.tap('New event');
  await phone.setTime('Start', '2020-06-14T16:00');
  await phone.tap('Save draft');
  await phone.sees('The start must be in the future.');
  await phone.sees('Check these fields: Title, Start, Guest count');
  await phone.fill({ Title: 'Giulia and Sam’s wedding', 'Guest count': '1,200' });
  await phone.tap('Save draft');
  await phone.sees(/^Check these fields: Start$/);
  await phone.inspect('event-editor-errors');

  await phone.setTime('Start', '2031-06-14T16:00');
  await phone.tap('Save draft');
  await phone.choose('Drafts 1');
  await phone.tap(/^Giulia and Sam’s wedding/);
  await phone.tap('Publish');
  await phone.sees('Add at least one need to publish.');

  await phone.tap(/^Location/);
  await pickPlace(phone, 'Rome, Italy', { venue: LONG_VENUE });
  await phone.sees('Times are local to Rome (GMT+2).');
  await phone.tap('Add a need');
  await phone.tap(/^Decor/);
  await phone.fill({ Note: 'White peonies on every table', 'Budget cap': '$1,500.50' });
  await phone.lacks('Check these fields');
  await phone.inspect('event-editor-needs');
  await phone.tap('Publish');

  await phone.sees('Raising or removing the cap may help.');
  const [event, ...others] = await market.list('events', { ownerId: owner.id });
  expect(others).toEqual([]);
  expect(event).toMatchObject({ startAt: Date.parse('2031-06-14T14:00Z'), guestCount: 1200 });
  await phone.sees(/4:00\sPM\s–\s8:00\sPM \(GMT\+2\)/);
  await phone.sees('Up to $1,500.50');

  expect(event.place.formattedAddress.length).toBeGreaterThan(150);
  const address = phone.text(event.place.formattedAddress);
  await address.scrollIntoViewIfNeeded();
  await expect(address).toBeInViewport({ ratio: 1 });
  const isClipped = text =>
    text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth;
  expect(await address.evaluate(isClipped)).toBe(false);
  await phone.inspect('event-long-address');
});

test('an edit says who it affects, and cancelling shows the refund first', async ({
  market,
  phoneOf,
}) => {
  const band = await market.join('performer', { name: 'The Night Owls' });
  const startAt = Date.parse('2031-05-10T10:00Z');
  const { organizer, event, engagementId } = await market.booking('deposit_paid', {
    event: {
      startAt,
      place: { ...market.plan().place, timeZone: 'Asia/Tokyo' },
      description: 'Dinner under the trees, then dancing.',
      budget: 4000_00,
      needs: [
        { category: 'catering', note: 'Family-style, half vegetarian' },
        { category: 'performance', note: 'Two sets of swing', budgetCap: 1200_00 },
      ],
    },
  });
  const phone = await phoneOf(organizer, IN_NEW_YORK);
  await phone.card('1 of 2 needs booked').getByText('Garden party').click();
  await phone.sees('Sent to 1 provider');
  const bid = await market.bid(band, event.needIds[1]);
  await expect(phone.card('Performance')).toContainText('1 bid');
  await phone.inspect('event-detail');

  await phone.tap('Edit event');
  await expect(phone.button(/^Start, time: 7:00\sPM/)).toBeVisible();
  await phone.fill({ Title: 'Orchard supper' });
  await phone.tap('Save changes');
  await phone.sees('Details edited');
  await market.settle();
  expect(await market.get('bids', bid.id)).toMatchObject({
    changed: false,
    event: { title: 'Orchard supper', startAt },
  });

  await phone.tap('Edit event');
  await phone.setTime('Start', '2031-05-11T19:00');
  await phone.tap('Save changes');
  await expect(phone.role('dialog', 'This change affects providers')).toContainText(
    '1 bidder will be asked to keep or revise their bid. 1 booked provider will have to reconfirm',
  );
  await phone.inspect('event-edit-impact');
  await phone.tap('Save and notify');
  await phone.sees('Has yet to reconfirm');
  expect(await market.get('events', event.id)).toMatchObject({ endAt: event.endAt + DAY });

  await phone.tap('Close need');
  await phone.sees('1 pending bid will expire.');
  await phone.tap('Close need');
  await phone.sees('Need closed: Performance');

  await phone.tap('Cancel event');
  await phone.sees('1 booking will be cancelled. You will be refunded $200.00.');
  await phone.choose('Plans changed');
  await phone.inspect('event-cancel');
  await phone.tap('Cancel event');
  await expect(phone.role('listitem').filter({ hasText: 'Event cancelled' })).toContainText('You');
  await market.settle();
  expect(await market.get('engagements', engagementId)).toMatchObject({ refundedAmount: 200_00 });
  await phone.inspect('event-timeline');
});

test('a planner labels and filters by client, completes an event and duplicates it', async ({
  market,
  phoneOf,
}) => {
  const planner = await market.join('planner', { name: 'Nora Quinn', service: null });
  const { event } = await market.booking('confirmed', {
    organizer: planner,
    event: { title: 'Spring product launch', client: 'Lumen Labs' },
  });
  await market.publish(planner, { title: 'Winter staff dinner', needs: ['venue', 'decor'] });
  const picnic = await market.publish(planner, { title: 'Reunion picnic', client: 'The Okafors' });
  await bringForward(market.backend, picnic.id, picnic.endAt - market.now() + HOUR);
  await market.start(event);

  const phone = await phoneOf(planner);
  await expect(phone.card('Reunion picnic')).toContainText('Ended');
  await phone.tap(/^Winter staff dinner/);
  await phone.tap('Edit event');
  await phone.fill({ Client: 'LUMEN Labs ' });
  await phone.tap('Save changes');
  await phone.sees('Details edited');
  await phone.back();

  await phone.tap(/^Filter by client/);
  await expect(phone.role('dialog').getByRole('button', { name: /lumen/i })).toHaveCount(1);
  await phone.tap(/^Lumen Labs$/i);
  await expect(phone.card(/./)).toHaveText([/Winter staff dinner/, /Spring product launch/]);
  await phone.inspect('my-events-planner');

  await phone.tap(/^Spring product launch/);
  await phone.tap('Mark complete');
  await phone.sees('1 booking will be completed');
  await phone.tap('Mark complete');
  await phone.sees('Event completed');

  await phone.tap('Duplicate as a draft');
  await expect(phone.field('Client')).toHaveValue('Lumen Labs');
  await expect
    .poll(() => market.list('events', { ownerId: planner.id, status: 'draft' }))
    .toMatchObject([{ title: 'Spring product launch', openNeedCount: 1, engagementIds: [] }]);

  await phone.tap('Delete draft');
  await phone.sees('Delete this draft?');
  await phone.tap('Delete draft');
  await expect(phone.card(/./)).toHaveText([/Winter staff dinner/, /Completed/]);
  await expect.poll(() => market.list('events', { ownerId: planner.id })).toHaveLength(3);
});

test('a booked need opens its offers, and has a button for its deposit', async ({
  market,
  phoneOf,
}) => {
  const { organizer } = await market.booking();
  const phone = await phoneOf(organizer);
  await phone.card('Garden party').getByText('Garden party').click();
  await phone.sees('Pay deposit');
  await phone.inspect('event-deposit-due');

  await phone.tap(/^Catering/);
  await expect(phone.role('heading', 'Offer Comparison')).toBeVisible();
  await phone.back();
  await phone.tap('Pay deposit');

  await phone.sees('Deposit due');
});
