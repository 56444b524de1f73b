import { uniqBy } from 'es-toolkit';
import { listProviders } from '../selectors';

const PRICES = [299_98, 85_00, 1000_00, 1400_00, 10_003];

const listPendingBids = state => state.list('bids', { status: 'pending' });
const getSeenOffer = ({ id, revision }) => ({ bidId: id, revision });

const generateOffer = (event, { choose }) => ({
  eventRevision: event.revision,
  price: choose(PRICES),
  currency: choose([event.currency, event.currency, 'JPY']),
  availableFrom: event.startAt,
  availableTo: event.endAt,
  terms: choose(['', 'Setup included']),
});

/** A command with which any provider changes one of their own settings. */
const defineSettingCommand = (weight, generateInput) => ({
  weight,
  listTargets: listProviders,
  createRequest: ({ id }, context) => [id, generateInput(context)],
});

export const BID_COMMANDS = {
  submitBid: {
    weight: 30,
    listTargets: state =>
      state.list('matches', { open: true }).filter(({ bidStatus }) => bidStatus !== 'pending'),
    createRequest: ({ providerId, needId, event }, context) => [
      providerId,
      { bidId: context.createId('bid'), needId, ...generateOffer(event, context) },
    ],
    refusals: ['blocked'],
  },
  reviseBid: {
    weight: 8,
    listTargets: listPendingBids,
    createRequest({ id, providerId, event, counterPrice, currency }, context) {
      const offer = generateOffer(event, context);
      const counterOffer =
        counterPrice && context.choose([null, { price: counterPrice, currency }]);
      return [providerId, { bidId: id, ...offer, ...counterOffer }];
    },
  },
  keepBid: {
    weight: 10,
    listTargets: state => listPendingBids(state).filter(bid => bid.changed || bid.counterPrice),
    createRequest: ({ id, providerId, event }) => [
      providerId,
      { bidId: id, eventRevision: event.revision },
    ],
    refusals: ['no_overlap'],
  },
  withdrawBid: {
    weight: 2,
    listTargets: listPendingBids,
    createRequest: ({ id, providerId }) => [providerId, { bidId: id }],
  },
  declineBid: {
    weight: 2,
    listTargets: listPendingBids,
    createRequest: ({ id, ownerId }) => [ownerId, { bidId: id }],
  },
  proposePrice: {
    weight: 5,
    listTargets: listPendingBids,
    createRequest: (bid, { choose }) => [
      bid.ownerId,
      { ...getSeenOffer(bid), price: choose(PRICES) },
    ],
    refusals: ['same_price'],
  },
  markBidsSeen: {
    weight: 1,
    listTargets: listPendingBids,
    createRequest: bid => [bid.ownerId, { bids: [getSeenOffer(bid)] }],
  },
  acceptBids: {
    weight: 25,
    listTargets: listPendingBids,
    createRequest(bid, { view, choose }) {
      const { eventId, ownerId } = bid;
      const eventBids = view.list('bids', { eventId, status: 'pending' });
      const lineup = uniqBy([bid, ...eventBids], ({ needId }) => needId);
      return [ownerId, { eventId, bids: choose([[bid], lineup]).map(getSeenOffer) }];
    },
    refusals: ['bid_outdated', 'provider_busy'],
  },
  sendMessage: {
    weight: 3,
    listTargets: state => state.list('bids'),
    createRequest: ({ id, ownerId, providerId }, { choose, createId }) => [
      choose([ownerId, providerId]),
      { bidId: id, messageId: createId('message'), text: 'Is parking included?' },
    ],
    refusals: ['blocked', 'recipient_gone'],
  },
  setCapacity: defineSettingCommand(1, ({ choose }) => ({ capacity: choose([1, 2, null]) })),
  setPaused: {
    weight: 1,
    listTargets: state => state.list('providerProfiles'),
    createRequest: ({ userId, paused }) => [userId, { paused: !paused }],
  },
  setDaysBlocked: defineSettingCommand(0.3, ({ now, choose }) => ({
    days: [new Date(now).toISOString().slice(0, 10)],
    blocked: choose([true, false]),
  })),
  saveTemplate: defineSettingCommand(0.3, ({ choose }) => ({
    templateId: 'standard',
    name: 'Standard',
    pricing: 'flat',
    amount: choose(PRICES),
    currency: 'USD',
    terms: '',
  })),
  deleteTemplate: defineSettingCommand(0.3, () => ({ templateId: 'standard' })),
};
