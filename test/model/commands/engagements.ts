import { UNDELIVERED } from '../constants';
import { hasOpenProblem } from '../selectors';

const createProviderRequest = ({ id, providerId }) => [providerId, { engagementId: id }];
const createOrganizerRequest = ({ id, ownerId }) => [ownerId, { engagementId: id }];

/** The engagements in `status` that neither a reconfirmation nor a problem holds. */
const listUnheld = (state, status) =>
  state
    .list('engagements', { status, reconfirmFrom: null })
    .filter(engagement => !hasOpenProblem(engagement));

const listDeliverable = (state, now) =>
  listUnheld(state, 'confirmed').filter(({ event }) => event.startAt <= now);

const listParties = engagement => [
  { engagement, side: 'organizer', userId: engagement.ownerId },
  { engagement, side: 'provider', userId: engagement.providerId },
];

const listProblemParties = state =>
  state.list('engagements').filter(hasOpenProblem).flatMap(listParties);

const createPartyRequest = ({ engagement, userId }, input = {}) => [
  userId,
  { engagementId: engagement.id, ...input },
];

function canReportProblem({ engagement: { status, problem, refundHeldUntil }, side }, now) {
  if (problem && (problem.ending?.how !== 'withdrawn' || problem.by === side)) return false;
  return status === 'delivered' || (side === 'provider' && now < refundHeldUntil);
}

export const ENGAGEMENT_COMMANDS = {
  createIntent: {
    weight: 25,
    listTargets: state =>
      listUnheld(state, ['accepted', 'delivered', 'completed']).filter(
        ({ balancePaid }) => !balancePaid,
      ),
    createRequest: createOrganizerRequest,
    refusals: ['gateway_unreachable'],
  },
  confirmPayment: {
    weight: 30,
    listTargets: state =>
      state.list('payments', { status: 'pending' }).filter(({ providerRef }) => providerRef),
    createRequest: ({ id, ownerId }) => [ownerId, { paymentId: id }],
    refusals: ['gateway_unreachable'],
  },
  confirmBooking: {
    weight: 30,
    listTargets: state => listUnheld(state, 'deposit_paid'),
    createRequest: createProviderRequest,
  },
  reconfirm: {
    weight: 20,
    listTargets: state => state.list('engagements').filter(({ reconfirmFrom }) => reconfirmFrom),
    createRequest: ({ id, providerId, event }) => [
      providerId,
      { engagementId: id, eventRevision: event.revision },
    ],
    refusals: ['at_capacity'],
  },
  markDelivered: {
    weight: 25,
    listTargets: listDeliverable,
    createRequest: createProviderRequest,
  },
  confirmComplete: {
    weight: 8,
    listTargets: state => listUnheld(state, 'delivered'),
    createRequest: createOrganizerRequest,
  },
  cancelEngagement: {
    weight: 4,
    listTargets: state => state.list('engagements', { status: UNDELIVERED }).flatMap(listParties),
    createRequest: party => createPartyRequest(party, { reason: 'other', note: '' }),
  },
  cancelAfterStart: {
    action: 'cancelEngagement',
    weight: 6,
    listTargets: listDeliverable,
    createRequest: ({ id, ownerId }) => [ownerId, { engagementId: id, reason: 'other', note: '' }],
  },
  writeReview: {
    weight: 12,
    listTargets: state =>
      state
        .list('engagements', { status: 'completed' })
        .filter(({ organizer, provider }) => !organizer.deleted && !provider.deleted)
        .flatMap(listParties)
        .filter(({ engagement, side }) => !engagement.reviewedBy.includes(side)),
    createRequest: (party, { choose }) =>
      createPartyRequest(party, { stars: choose([1, 2, 3, 4, 5]), text: '' }),
  },
  reportProblem: {
    weight: 15,
    listTargets: (state, now) =>
      state
        .list('engagements')
        .flatMap(listParties)
        .filter(party => canReportProblem(party, now)),
    createRequest: party => createPartyRequest(party, { text: 'This is not what we agreed.' }),
  },
  withdrawProblem: {
    weight: 4,
    listTargets: state =>
      listProblemParties(state).filter(({ engagement, side }) => engagement.problem.by === side),
    createRequest: party => createPartyRequest(party),
  },
  concedeProblem: {
    weight: 4,
    listTargets: state =>
      listProblemParties(state).filter(({ engagement, side }) => engagement.problem.by !== side),
    createRequest: party => createPartyRequest(party),
  },
};
