const account = (role, state) => ({
  role,
  email: 'someone@example.com',
  deleted: false,
  suspended: false,
  language: 'en',
  mutedTopics: [],
  pushToken: null,
  ...state,
});

export const PEOPLE = {
  organizer: account('owner'),
  provider: account('vendor'),
  rival: account('vendor'),
  stranger: account('seeker'),
  deleted: account('vendor', { deleted: true }),
  suspended: account('vendor', { suspended: true }),
};

export const MEMBERS = ['organizer', 'provider', 'rival', 'stranger'];
export const SERVER_ONLY = [
  'jobs',
  'receipts',
  'usage',
  'pictures',
  'phoneCodes',
  'reports',
  'suspendedServices',
];

const PARTIES = ['organizer', 'provider'];
const deal = { ownerId: 'organizer', providerId: 'provider', eventId: 'gala', needId: 'gala-food' };
const review = { fromId: 'organizer', toId: 'provider', stars: 2 };
const row = (path, data, readers, writes) => ({ path, data, readers, ...writes });

/**
 * One document of each kind, with who may read it. `own` is what its owner may write, and
 * `forged` lists writes that someone would gain from.
 */
export const DOCUMENTS = [
  row('users/provider', PEOPLE.provider, ['provider'], {
    own: { language: 'es', mutedTopics: ['bids'], pushToken: 'token' },
    forged: [
      { role: 'planner' },
      { email: 'other@example.com' },
      { deleted: true },
      { ratingSum: 500 },
      { phone: '+15125550100' },
      { language: 'xx' },
      { mutedTopics: ['other'] },
      { mutedTopics: ['bids', 'bids'] },
      { pushToken: 7 },
      { pushToken: 'x'.repeat(4097) },
    ],
  }),
  row('users/deleted', PEOPLE.deleted, ['deleted'], {
    forged: [{ deleted: false }, { pushToken: 'token' }],
  }),
  row('users/suspended', PEOPLE.suspended, ['suspended'], { forged: [{ suspended: false }] }),
  row('profiles/provider', { ratingAvg: 2 }, MEMBERS, {
    forged: [{ ratingAvg: 5 }, { phoneVerified: true }],
  }),
  row('providerProfiles/provider', { ratingAvg: 2 }, MEMBERS, { forged: [{ ratingAvg: 5 }] }),
  row('providerSettings/provider', { capacity: 1 }, ['provider'], { forged: [{ capacity: -1 }] }),
  row('heldSlots/provider', { byEngagementId: {} }, ['provider']),
  row('earnings/provider', { userId: 'provider' }, ['provider']),
  row('blocks/provider_rival', { blockerId: 'provider' }, ['provider']),
  row(
    'events/gala',
    { ownerId: 'organizer', visibility: 'private', status: 'open' },
    ['organizer'],
    { forged: [{ status: 'confirmed' }, { ownerId: 'rival' }] },
  ),
  row('events/gala/needs/gala-food', { ownerId: 'organizer', status: 'open' }, ['organizer'], {
    forged: [{ status: 'filled' }],
  }),
  row('timeline/step', deal, ['organizer']),
  row('listings/fair', { ownerId: 'organizer' }, MEMBERS),
  row('interests/fair_stranger', { seekerId: 'stranger' }, ['stranger']),
  row('matches/request', { ...deal, seen: false, dismissed: false }, ['provider'], {
    own: { seen: true, dismissed: true },
    forged: [{ providerId: 'rival' }, { bidId: 'other' }, { seen: 'yes' }, { dismissed: 1 }],
  }),
  row('bids/offer', { ...deal, status: 'pending' }, PARTIES, {
    forged: [{ status: 'accepted' }, { price: 1 }],
  }),
  row('bids/rivalOffer', { ...deal, providerId: 'rival' }, ['organizer', 'rival']),
  row('bids/leftBehind', { ...deal, providerId: 'deleted' }, ['organizer']),
  row('engagements/offer', { ...deal, status: 'accepted' }, PARTIES, {
    forged: [{ status: 'deposit_paid' }, { depositAmount: 1 }],
  }),
  row('engagements/offer/messages/hello', { senderId: 'provider' }, PARTIES, {
    forged: [{ text: 'Rewritten' }],
  }),
  row('threads/offer_provider', { userId: 'provider', unreadCount: 2 }, ['provider'], {
    own: { unreadCount: 0 },
    forged: [{ unreadCount: 9 }, { userId: 'rival' }],
  }),
  row('payments/offer_1', { ...deal, status: 'pending' }, PARTIES, {
    forged: [{ status: 'succeeded' }],
  }),
  row('reviews/hidden', { ...review, revealed: false }, ['organizer'], {
    forged: [{ revealed: true }],
  }),
  row('reviews/revealed', { ...review, revealed: true }, MEMBERS, { forged: [{ stars: 5 }] }),
  row('reviews/ofHiddenProfile', { ...review, toId: 'deleted', revealed: true }, ['organizer']),
  row('albums/weddings', { ownerId: 'provider' }, MEMBERS),
  row('albums/ofHiddenProfile', { ownerId: 'suspended' }, []),
  row('photos/cake', { ownerId: 'provider' }, MEMBERS, { forged: [{ url: 'elsewhere' }] }),
  row('photos/ofHiddenProfile', { ownerId: 'suspended' }, []),
  row('notifications/news', { userId: 'provider', read: false }, ['provider'], {
    own: { read: true },
    forged: [{ userId: 'rival' }, { read: 'yes' }],
  }),
  ...SERVER_ONLY.map(name => row(`${name}/provider`, { ...deal, userId: 'provider' }, [])),
];
