import { dueOn, ledgerOf, ledgersByCurrency, stateOfPayment } from './ledger';

const NOW = 1000;
const NOTHING = { committed: 0, paid: 0, refunded: 0, toRefund: 0, dueNow: 0, dueLater: 0 };
const OPEN_PROBLEM = { by: 'provider', ending: null };

function engagement(status, facts = {}) {
  const paid = status !== 'accepted';
  return {
    status,
    price: 1000,
    depositAmount: 200,
    currency: 'USD',
    steps: paid ? [{ status: 'deposit_paid', at: 1 }] : [],
    paidAmount: paid ? 200 : 0,
    refundedAmount: 0,
    balancePaid: false,
    reconfirmFrom: null,
    refundHeldUntil: null,
    problem: null,
    reviewedBy: [],
    event: { startAt: 0, endAt: 1 },
    organizer: {},
    provider: {},
    ...facts,
  };
}

test.each([
  ['unpaid', engagement('accepted'), { committed: 1000, dueNow: 200, dueLater: 800 }],
  [
    'awaiting reconfirmation',
    engagement('accepted', { reconfirmFrom: {} }),
    { committed: 1000, dueLater: 1000 },
  ],
  ['confirmed', engagement('confirmed'), { committed: 1000, paid: 200, dueLater: 800 }],
  [
    'charged twice',
    engagement('confirmed', { paidAmount: 400 }),
    { committed: 1000, paid: 400, toRefund: 200, dueLater: 800 },
  ],
  [
    'completed with its balance unpaid',
    engagement('completed'),
    { committed: 1000, paid: 200, dueNow: 800 },
  ],
  [
    'paid in full',
    engagement('delivered', { paidAmount: 1000, balancePaid: true }),
    { committed: 1000, paid: 1000 },
  ],
  ['cancelled', engagement('cancelled'), { paid: 200, toRefund: 200 }],
  ['refunded', engagement('cancelled', { refundedAmount: 200 }), { paid: 200, refunded: 200 }],
  [
    'cancelled with the deposit kept',
    engagement('cancelled', { problem: { ending: { refunded: false } } }),
    { committed: 200, paid: 200 },
  ],
])('the ledger of an engagement that is %s', (_, given, figures) => {
  expect(ledgerOf(given, NOW)).toEqual({ currency: 'USD', ...NOTHING, ...figures });
});

test("currencies are never added, and the event's comes first", () => {
  const bookings = [
    engagement('accepted', { currency: 'EUR' }),
    engagement('accepted'),
    engagement('confirmed'),
  ];
  expect(ledgersByCurrency(bookings, 'USD', NOW)).toMatchObject([
    { currency: 'USD', committed: 2000, paid: 200, dueNow: 200, dueLater: 1600 },
    { currency: 'EUR', committed: 1000, paid: 0 },
  ]);
});

test('a currency whose only booking was cancelled unpaid has no ledger', () => {
  expect(ledgersByCurrency([engagement('cancelled', { paidAmount: 0 })], 'USD', NOW)).toEqual([]);
});

test('a reported problem holds the balance', () => {
  expect(dueOn(engagement('delivered', { problem: OPEN_PROBLEM }), NOW)).toEqual({
    kind: 'balance',
    amount: 800,
    heldBy: 'problem_open',
  });
});

test.each([
  ['succeeded', false, engagement('confirmed')],
  ['refund_pending', true, engagement('confirmed')],
  ['refund_pending', false, engagement('cancelled')],
  ['refund_held', false, engagement('cancelled', { refundHeldUntil: NOW + 1 })],
  ['refund_held', false, engagement('cancelled', { problem: OPEN_PROBLEM })],
  ['refund_pending', true, engagement('cancelled', { problem: OPEN_PROBLEM })],
])('a charge shows as %s (surplus: %s)', (state, surplus, given) => {
  expect(stateOfPayment({ status: 'succeeded', surplus }, given, NOW)).toBe(state);
});
