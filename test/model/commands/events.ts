import { placeAt } from '../../../domain/geo';
import { DAY, HOUR, LIVE } from '../constants';
import { findEditablePlan, listMembers, listOngoingEvents, toPlannedNeed } from '../selectors';

const MAX_ONGOING_EVENTS = 3;
const CATEGORIES = ['catering', 'catering', 'venue', 'venue', 'planning'];
const BUDGET_CAPS = [null, null, 800_00, 2000_00];

/** Events start within a few hours of each other, so that they compete for capacity. */
function generateTimes({ now, choose }) {
  const startAt = (Math.floor(now / DAY) + 2) * DAY + choose([0, 0, 2, 6]) * HOUR;
  return { startAt, endAt: startAt + 6 * HOUR };
}

function generatePlace({ market, choose }) {
  const town = market.townAway(choose([0, 0, 10, 40]));
  return placeAt(town, choose(['12 Orchard Lane', 'Mill Hall']), {
    lat: town.lat + 0.01,
    lng: town.lng,
  });
}

const generateNeed = ({ choose, createId }) => ({
  key: createId('need'),
  category: choose(CATEGORIES),
  note: '',
  budgetCap: choose(BUDGET_CAPS),
});

function createPlanRequest({ ownerId, id }, context) {
  const { view, market, choose, createId } = context;
  const plan = market.plan({
    ...generateTimes(context),
    title: createId('Title'),
    place: generatePlace(context),
    visibility: choose(['private', 'public']),
    needs: Array.from({ length: choose([1, 2, 3]) }, () => generateNeed(context)),
  });
  const basePlans = id ? [findEditablePlan(view, id)] : [];
  return [ownerId, { eventId: id ?? createId('event'), plan, basePlans }];
}

/** Every draft, and a new event for every organizer. */
const listUnpublishedEvents = state => [
  ...state.list('events', { status: 'draft' }),
  ...listMembers(state, { role: ['owner', 'planner'] }).map(({ id }) => ({ ownerId: id })),
];

function createEditRequest(event, context) {
  const { view, choose, createId } = context;
  const needs = view.list('needs', { eventId: event.id }).map(toPlannedNeed);
  const need = choose(needs);
  const otherNeeds = needs.filter(other => other !== need);
  const { removedKeys = [], ...changes } = choose([
    { title: createId('Title'), guestCount: choose([80, 120]) },
    generateTimes(context),
    { place: generatePlace(context) },
    { visibility: choose(['private', 'public']), shareAddress: choose([true, false]) },
    { currency: choose(['USD', 'EUR']) },
    { needs: [...needs, generateNeed(context)] },
    { needs: [...otherNeeds, { ...need, category: choose(CATEGORIES) }] },
    { needs: [...otherNeeds, { ...need, budgetCap: choose([null, 100_00]) }] },
    { needs: otherNeeds, removedKeys: [need.key] },
  ]);
  const basePlan = findEditablePlan(view, event.id);
  const plan = { ...basePlan, needs, ...changes };
  return [event.ownerId, { eventId: event.id, plan, removedKeys, basePlans: [basePlan] }];
}

export const EVENT_COMMANDS = {
  saveDraft: {
    weight: 2,
    listTargets: listUnpublishedEvents,
    createRequest: createPlanRequest,
    hasSecondDevice: true,
  },
  publishEvent: {
    weight: 12,
    listTargets: state =>
      listOngoingEvents(state).length < MAX_ONGOING_EVENTS ? listUnpublishedEvents(state) : [],
    createRequest: createPlanRequest,
  },
  deleteDraft: {
    weight: 1,
    listTargets: state => state.list('events', { status: 'draft' }),
    createRequest: ({ id, ownerId }) => [ownerId, { eventId: id }],
  },
  editEvent: {
    weight: 10,
    listTargets: listOngoingEvents,
    createRequest: createEditRequest,
    hasSecondDevice: true,
    refusals: ['currency_locked', 'category_locked', 'need_filled', 'needs_required'],
  },
  closeNeed: {
    weight: 1,
    listTargets: state => state.list('needs', { status: 'open' }),
    createRequest: ({ id, ownerId }) => [ownerId, { needId: id }],
    refusals: ['not_published'],
  },
  cancelEvent: {
    weight: 1,
    listTargets: state => state.list('events', { status: LIVE }),
    createRequest: ({ id, ownerId }) => [ownerId, { eventId: id, reason: 'other', note: '' }],
  },
  completeEvent: {
    weight: 3,
    listTargets: (state, now) =>
      state
        .list('events', { status: ['booking', 'confirmed'] })
        .filter(({ startAt }) => startAt <= now),
    createRequest: ({ id, ownerId }) => [ownerId, { eventId: id }],
    refusals: ['nothing_to_complete', 'problem_open'],
  },
  setInterest: {
    weight: 3,
    listTargets: state =>
      listMembers(state, { role: 'seeker' }).flatMap(seeker =>
        state.list('events', { visibility: 'public' }).map(({ id }) => ({ seeker, eventId: id })),
      ),
    createRequest: ({ seeker, eventId }) => [
      seeker.id,
      { eventId, interested: !seeker.interestIds.includes(eventId) },
    ],
    refusals: ['not_listed'],
  },
};
