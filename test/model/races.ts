import { pick } from 'es-toolkit';
import { swipe } from '../support/books';
import { DAY, HOUR } from './constants';

/** An event with one need and one pending bid of 1,000. */
async function arrangeBid(market, { provider, ...facts } = {}) {
  const organizer = await market.join('owner');
  provider ??= await market.join('vendor');
  const event = await market.publish(organizer, facts);
  return { organizer, provider, event, bid: await market.bid(provider, event.needId) };
}

/** An accepted engagement whose deposit the gateway has charged, unknown to the server. */
async function arrangeCharge(market) {
  const booking = await market.booking();
  const intent = await booking.organizer.call('createIntent', pick(booking, ['engagementId']));
  await swipe(market, intent);
  return { ...booking, paymentId: intent.paymentId };
}

const acceptBid = ({ organizer, bid }) => [
  organizer,
  'acceptBids',
  { eventId: bid.eventId, bids: [{ bidId: bid.id, revision: bid.revision }] },
];
const createIntent = ({ organizer, engagementId }) => [organizer, 'createIntent', { engagementId }];
const confirmPayment = ({ organizer, paymentId }) => [organizer, 'confirmPayment', { paymentId }];
const cancelEngagement = ({ provider, engagementId }) => [
  provider,
  'cancelEngagement',
  { engagementId, reason: 'other', note: '' },
];

const listField = (collectionId, field) => state =>
  state.list(collectionId).map(data => data[field]);

/** Two phones each send `action` with a change to the version that `createAction` stored. */
const createSaveRace = (createAction, action) => ({
  async arrangeCalls(market) {
    const organizer = await market.join('owner');
    const basePlan = market.plan({ title: 'Ball', guestCount: 80 });
    await organizer.call(createAction, { eventId: 'event', plan: basePlan, basePlans: [] });
    return [{ title: 'Gala' }, { guestCount: 120 }].map(changes => [
      organizer,
      action,
      { eventId: 'event', plan: { ...basePlan, ...changes }, basePlans: [basePlan] },
    ]);
  },
  observeState: state => pick(state.get('events', 'event'), ['title', 'guestCount']),
  validResults: [
    ['allowed', 'edit_conflict', { title: 'Gala', guestCount: 80 }],
    ['edit_conflict', 'allowed', { title: 'Ball', guestCount: 120 }],
  ],
});

/**
 * Pairs of conflicting calls. `arrangeCalls` returns the two as `[caller, action, input]`. Each row
 * of `validResults` is one serial order: the outcome of each call, then what `observeState` returns.
 */
export const RACES = {
  'accept against accept': {
    async arrangeCalls(market) {
      const { organizer, bid } = await arrangeBid(market);
      const rivalBid = await market.bid(await market.join('vendor'), bid.needId, { price: 900_00 });
      return [acceptBid({ organizer, bid }), acceptBid({ organizer, bid: rivalBid })];
    },
    observeState: listField('engagements', 'price'),
    validResults: [
      ['allowed', 'need_closed', [1000_00]],
      ['need_closed', 'allowed', [900_00]],
    ],
  },

  "accept against accept for a venue's only slot": {
    async arrangeCalls(market) {
      const options = { provider: await market.join('venue'), needs: ['venue'] };
      const first = await arrangeBid(market, options);
      const second = await arrangeBid(market, {
        ...options,
        startAt: first.event.startAt + 2 * HOUR,
      });
      return [acceptBid(first), acceptBid(second)];
    },
    observeState: listField('engagements', 'status'),
    validResults: [
      ['allowed', 'provider_busy', ['accepted']],
      ['provider_busy', 'allowed', ['accepted']],
    ],
  },

  'accept against revise': {
    async arrangeCalls(market) {
      const { organizer, provider, bid } = await arrangeBid(market);
      const offer = pick(bid, [
        'eventRevision',
        'currency',
        'availableFrom',
        'availableTo',
        'terms',
      ]);
      return [
        acceptBid({ organizer, bid }),
        [provider, 'reviseBid', { ...offer, bidId: bid.id, price: 1400_00 }],
      ];
    },
    observeState: state => pick(state.list('bids')[0], ['status', 'price']),
    validResults: [
      ['allowed', 'bid_not_pending', { status: 'accepted', price: 1000_00 }],
      ['bid_revised', 'allowed', { status: 'pending', price: 1400_00 }],
    ],
  },

  'accept against withdraw': {
    async arrangeCalls(market) {
      const { organizer, provider, bid } = await arrangeBid(market);
      return [acceptBid({ organizer, bid }), [provider, 'withdrawBid', { bidId: bid.id }]];
    },
    observeState: listField('bids', 'status'),
    validResults: [
      ['allowed', 'bid_not_pending', ['accepted']],
      ['bid_not_pending', 'allowed', ['withdrawn']],
    ],
  },

  'accept against edit': {
    async arrangeCalls(market) {
      const { organizer, event, bid } = await arrangeBid(market);
      const plan = { ...event.plan, startAt: event.startAt + DAY, endAt: event.endAt + DAY };
      return [acceptBid({ organizer, bid }), [organizer, 'editEvent', { eventId: event.id, plan }]];
    },
    observeState: state =>
      state.list('engagements').map(({ reconfirmFrom }) => reconfirmFrom !== null),
    validResults: [
      ['allowed', 'allowed', [true]],
      ['bid_outdated', 'allowed', []],
    ],
  },

  'accept against cancel': {
    async arrangeCalls(market) {
      const { organizer, bid } = await arrangeBid(market);
      return [
        acceptBid({ organizer, bid }),
        [organizer, 'cancelEvent', { eventId: bid.eventId, reason: 'other', note: '' }],
      ];
    },
    observeState: listField('engagements', 'status'),
    validResults: [
      ['allowed', 'allowed', ['cancelled']],
      ['need_closed', 'allowed', []],
    ],
  },

  'accept against deletion': {
    async arrangeCalls(market) {
      const { organizer, provider, bid } = await arrangeBid(market);
      return [acceptBid({ organizer, bid }), [provider, 'deleteAccount', {}]];
    },
    observeState: listField('engagements', 'status'),
    validResults: [
      ['allowed', 'allowed', ['cancelled']],
      ['provider_gone', 'allowed', []],
    ],
  },

  'edit against edit': createSaveRace('publishEvent', 'editEvent'),

  'draft save against draft save': createSaveRace('saveDraft', 'saveDraft'),

  'pay against pay': {
    async arrangeCalls(market) {
      const booking = await market.booking();
      return [createIntent(booking), createIntent(booking)];
    },
    observeState: listField('localCharges', 'amount'),
    validResults: [['allowed', 'allowed', [200_00]]],
  },

  'pay against cancel': {
    async arrangeCalls(market) {
      const booking = await market.booking();
      return [createIntent(booking), cancelEngagement(booking)];
    },
    observeState: listField('payments', 'status'),
    validResults: [
      ['allowed', 'allowed', ['pending']],
      ['nothing_due', 'allowed', []],
    ],
  },

  'payment confirmation against itself': {
    async arrangeCalls(market) {
      const charge = await arrangeCharge(market);
      return [confirmPayment(charge), confirmPayment(charge)];
    },
    observeState: listField('engagements', 'paidAmount'),
    validResults: [['allowed', 'allowed', [200_00]]],
  },

  'payment confirmation against cancel': {
    async arrangeCalls(market) {
      const charge = await arrangeCharge(market);
      return [confirmPayment(charge), cancelEngagement(charge)];
    },
    observeState: listField('payments', 'status'),
    validResults: [['allowed', 'allowed', ['refunded']]],
  },

  'review against review': {
    async arrangeCalls(market) {
      const { organizer, provider, engagementId } = await market.booking('completed');
      return [organizer, provider].map(author => [
        author,
        'writeReview',
        { engagementId, stars: 4, text: '' },
      ]);
    },
    observeState: listField('reviews', 'revealed'),
    validResults: [['allowed', 'allowed', [true, true]]],
  },
};
