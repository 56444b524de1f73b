import { DAY } from './time';
import { nextMove, REVIEWS_HIDDEN_FOR, waitingOn } from './workflow';

const START = 100 * DAY;
const moved = { reconfirmFrom: { startAt: START - DAY } };
const disputed = { problem: { by: 'organizer', ending: null } };

const engagementAt = (status, facts) => ({
  status,
  steps: [{ status, at: START }],
  ownerId: 'olive',
  providerId: 'fig',
  organizer: { deleted: false },
  provider: { deleted: false },
  event: { startAt: START },
  reconfirmFrom: null,
  refundHeldUntil: null,
  problem: null,
  balancePaid: false,
  reviewedBy: [],
  ...facts,
});

function offerTo(side, engagement) {
  const next = nextMove(engagement, side, START);
  return next && [next.move, next.heldBy].filter(Boolean).join(' held: ');
}

test.each([
  ['accepted', {}, 'payDeposit', null],
  ['accepted', moved, 'payDeposit held: awaiting_reconfirmation', 'reconfirm'],
  ['deposit_paid', {}, null, 'confirmBooking'],
  ['deposit_paid', moved, null, 'reconfirm'],
  ['confirmed', { event: { startAt: START + 1 } }, null, 'markDelivered held: not_started'],
  ['confirmed', {}, null, 'markDelivered'],
  ['delivered', {}, 'confirmComplete', null],
  ['delivered', disputed, 'confirmComplete held: problem_open', null],
  ['completed', {}, 'payBalance', 'review'],
  ['completed', { balancePaid: true, reviewedBy: ['provider'] }, 'review', null],
  ['completed', { balancePaid: true, provider: { deleted: true } }, null, null],
  ['cancelled', {}, null, null],
])('%s with %j offers the organizer %s and the provider %s', (status, facts, ...offers) => {
  const engagement = engagementAt(status, facts);
  expect([offerTo('organizer', engagement), offerTo('provider', engagement)]).toEqual(offers);
});

test('a review stops being owed once reviews are revealed', () => {
  const engagement = engagementAt('completed', { balancePaid: true });
  expect(waitingOn(engagement, START + REVIEWS_HIDDEN_FOR - 1)).toEqual(['olive', 'fig']);
  expect(waitingOn(engagement, START + REVIEWS_HIDDEN_FOR)).toEqual([]);
});
