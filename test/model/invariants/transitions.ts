import assert from 'node:assert/strict';
import { isEqual, pick, uniqBy } from 'es-toolkit';
import { UNDELIVERED } from '../constants';
import { findEditablePlan } from '../selectors';
import { assertEqual, assertFields } from './assertions';

const listSlotHolders = state =>
  state.list('engagements', { status: UNDELIVERED, reconfirmFrom: null });

/**
 * Each compares the states around one change. `request` is the accepted action that made it, if
 * any, and `request.view` is the state that its caller was looking at.
 */
export const TRANSITION_INVARIANTS = {
  "an engagement's price is the one that the organizer saw, and never changes"(
    before,
    after,
    request,
  ) {
    for (const engagement of after.list('engagements')) {
      const { id } = engagement;
      const source = before.get('engagements', id) ?? request.view.get('bids', id);
      assertFields(engagement, pick(source, ['price', 'currency', 'terms']), `engagements/${id}`);
    }
  },

  'no payment record is deleted or repriced'(before, after) {
    for (const { id, amount, currency } of before.list('payments'))
      assertFields(after.get('payments', id), { amount, currency }, `payments/${id}`);
  },

  'completed and cancelled are final'(before, after) {
    for (const collectionId of ['events', 'engagements'])
      for (const { id, status } of before.list(collectionId, {
        status: ['completed', 'cancelled'],
      }))
        assertFields(after.get(collectionId, id), { status }, `${collectionId}/${id}`);
  },

  'steps only grow'(before, after) {
    for (const { id, steps } of before.list('engagements'))
      assertEqual(
        after.get('engagements', id).steps.slice(0, steps.length),
        steps,
        `steps of ${id}`,
      );
  },

  'no event is unpublished, and a draft stays until its owner deletes it'(before, after, request) {
    for (const { id, status, ownerId } of before.list('events')) {
      const event = after.get('events', id);
      const isDeletionRequested =
        (request?.action === 'deleteDraft' &&
          request.input.eventId === id &&
          request.userId === ownerId) ||
        after.get('users', ownerId).deleted;
      if (status === 'draft') assert(event || isDeletionRequested, `draft ${id} was dropped`);
      else assert(event && event.status !== 'draft', `event ${id} was unpublished`);
    }
    if (request?.action === 'saveDraft') {
      const { eventId, plan } = request.input;
      assertFields(
        after.get('events', eventId),
        pick(plan, ['title', 'startAt']),
        `draft ${eventId}`,
      );
    }
  },

  'a save replaces only the version of the event that its sender saw'(before, after, request) {
    if (!request?.input.plan) return;
    const { eventId } = request.input;
    const previousPlan = findEditablePlan(before, eventId);
    if (previousPlan && !isEqual(findEditablePlan(after, eventId), previousPlan))
      assertEqual(previousPlan, findEditablePlan(request.view, eventId), `plan of ${eventId}`);
  },

  "no acceptance or reconfirmation exceeds the provider's capacity"(before, after) {
    const previousIds = listSlotHolders(before).map(({ id }) => id);
    const holders = listSlotHolders(after);
    for (const { id, providerId, event } of holders.filter(({ id }) => !previousIds.includes(id))) {
      const capacity = before.get('providerSettings', providerId).capacity ?? Infinity;
      const overlapping = uniqBy(
        holders.filter(holder => holder.providerId === providerId),
        ({ eventId }) => eventId,
      )
        .map(holder => holder.event)
        .filter(({ startAt, endAt }) => startAt < event.endAt && event.startAt < endAt);
      for (const { startAt: instant } of overlapping) {
        const eventCount = overlapping.filter(
          ({ startAt, endAt }) => startAt <= instant && instant < endAt,
        ).length;
        assert(
          eventCount <= capacity,
          `${id} makes ${eventCount} events at once, capacity ${capacity}`,
        );
      }
    }
  },
};
