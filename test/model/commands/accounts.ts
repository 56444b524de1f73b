import { MINUTE } from '../constants';
import { listMembers } from '../selectors';

/** The number of accounts per role that a simulation starts with, and refills after a deletion. */
const ACCOUNT_COUNTS = { owner: 1, planner: 1, vendor: 2, venue: 2, seeker: 1 };

const CATEGORY_BY_ROLE = { planner: 'planning', vendor: 'catering', venue: 'venue' };

function createProfileRequest({ id, role }, { market, choose, createId }) {
  const category = CATEGORY_BY_ROLE[role];
  const service = {
    category,
    serviceRadiusKm: choose([25, 100, 100]),
    minPrice: choose([0, 500_00, 1000_00]),
    currency: choose(['USD', 'USD', 'EUR']),
    tags: [],
  };
  const city = market.townAway(choose([0, 10]));
  return [id, { displayName: createId('Name'), bio: '', city, service: category ? service : null }];
}

const listReportTargets = state => [
  ...state.list('profiles').map(({ id }) => ({ kind: 'person', id })),
  ...state.list('photos').map(({ id }) => ({ kind: 'photo', id })),
  ...state.list('listings').map(({ id }) => ({ kind: 'event', id })),
  ...state
    .list('messages')
    .map(({ id, engagementId }) => ({ kind: 'message', id, bidId: engagementId })),
];

export const ACCOUNT_COMMANDS = {
  signUp: {
    weight: 20,
    listTargets: state =>
      Object.keys(ACCOUNT_COUNTS).filter(
        role => state.list('users', { role, deleted: false }).length < ACCOUNT_COUNTS[role],
      ),
    createRequest: (role, { createId }) => [
      createId(role),
      { displayName: createId('Name'), role, language: 'en' },
    ],
  },
  setUpProfile: {
    action: 'saveProfile',
    weight: 20,
    listTargets: state => state.list('users', { city: null, deleted: false }),
    createRequest: createProfileRequest,
  },
  saveProfile: {
    weight: 3,
    listTargets: state => listMembers(state),
    createRequest: createProfileRequest,
  },
  deleteAccount: {
    weight: 0.7,
    listTargets: state => state.list('users', { deleted: false }),
    createRequest: ({ id }) => [id, {}],
  },
  blockUser: {
    action: 'setBlocked',
    weight: 1,
    listTargets: state =>
      state.list('matches').flatMap(({ ownerId, providerId }) => [
        [ownerId, providerId],
        [providerId, ownerId],
      ]),
    createRequest: ([blockerId, userId]) => [blockerId, { userId, blocked: true }],
    refusals: ['not_found'],
  },
  unblockUser: {
    action: 'setBlocked',
    weight: 5,
    listTargets: state => state.list('blocks'),
    createRequest: ({ blockerId, blocked }) => [blockerId, { userId: blocked.id, blocked: false }],
  },
  report: {
    weight: 1,
    listTargets: listReportTargets,
    createRequest: (target, { view, choose }) => [
      choose(view.list('users')).id,
      { target, reason: 'spam', note: '' },
    ],
    refusals: ['not_found', 'not_yourself'],
  },
  markAllRead: {
    weight: 0.5,
    listTargets: state => listMembers(state),
    createRequest: ({ id }, { now }) => [id, { upTo: now }],
  },
  sendPhoneCode: {
    weight: 0.5,
    listTargets: state => listMembers(state),
    createRequest: ({ id }, { createId }) => [
      id,
      { phone: `+1512555${createId('').padStart(4, '0')}` },
    ],
  },
  tryPhoneCode: {
    weight: 10,
    listTargets: (state, now) =>
      state.listEntries('phoneCodes').filter(([, { sentAt }]) => now < sentAt + 10 * MINUTE),
    createRequest([userId, { phone }], { view }) {
      const [{ text }] = view.list('localSms', { to: phone });
      return [userId, { code: text.match(/\d{6}/)[0] }];
    },
  },
  removePhone: {
    weight: 1,
    listTargets: state => listMembers(state).filter(({ phone }) => phone),
    createRequest: ({ id }) => [id, {}],
  },
};
