import { LIVE } from './constants';

export const isActive = user => !user.deleted && !user.suspended;

/** Active users who have saved a profile and whose fields match `filter`. */
export const listMembers = (state, filter = {}) =>
  state.list('users', filter).filter(user => isActive(user) && user.city !== null);

export const listProviders = state => listMembers(state, { hasProviderProfile: true });

export const listOngoingEvents = state => state.list('events', { status: LIVE, ended: false });

export const isBlocked = (state, { ownerId, providerId }) =>
  state
    .list('blocks')
    .some(({ userIds }) => userIds.includes(ownerId) && userIds.includes(providerId));

export const hasOpenProblem = ({ problem }) => problem?.ending === null;

export const findStep = ({ steps }, status) => steps.find(step => step.status === status);
