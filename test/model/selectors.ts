import { pick } from 'es-toolkit';
import { LIVE } from './constants';

const PLAN_FIELDS = [
  ...['title', 'description', 'startAt', 'endAt', 'timeZone', 'place', 'guestCount'],
  ...['budget', 'currency', 'visibility', 'shareAddress', 'client'],
];

export const isActive = user => !user.deleted && !user.suspended;

/** Active users who have saved a profile and whose fields match `filter`. */
export const listMembers = (state, filter = {}) =>
  state.list('users', filter).filter(user => isActive(user) && user.city !== null);

export const listProviders = state => listMembers(state, { hasProviderProfile: true });

export const listOngoingEvents = state => state.list('events', { status: LIVE, ended: false });

export const toPlannedNeed = need => ({
  ...pick(need, ['category', 'note', 'budgetCap']),
  key: need.id.split('-')[1],
});

/** The version of an event that its editor opens with, or undefined if there is no such event. */
export function findEditablePlan(state, eventId) {
  const event = state.get('events', eventId);
  if (!event) return undefined;
  const needs = event.needIds
    .map(needId => state.get('needs', needId))
    .filter(({ status }) => status !== 'closed');
  return { ...pick(event, PLAN_FIELDS), needs: needs.map(toPlannedNeed) };
}

export const isBlocked = (state, { ownerId, providerId }) =>
  state
    .list('blocks')
    .some(({ userIds }) => userIds.includes(ownerId) && userIds.includes(providerId));

export const hasOpenProblem = ({ problem }) => problem?.ending === null;

export const findStep = ({ steps }, status) => steps.find(step => step.status === status);
