import * as v from 'valibot';
import { id, oneOf, text, wholeNumber } from '../fields';
import { CANCEL_REASONS } from '../model/engagements';
import { BIDDERS, ORGANIZERS, TRADERS } from '../roles';
import type { WorkflowRefusal } from '../workflow';
import { seenRevision } from './bids';
import { action } from './define';

export type EngagementRefusal = WorkflowRefusal;

export const ENGAGEMENT_LIMITS = { cancelNote: 500, review: 500, problem: 1000 };

export const MOST_STARS = 5;

export const cancelNote = text(0, ENGAGEMENT_LIMITS.cancelNote);

export const reviewFields = {
  stars: wholeNumber(1, MOST_STARS),
  text: text(0, ENGAGEMENT_LIMITS.review),
};
export const problemText = text(10, ENGAGEMENT_LIMITS.problem);

const engagement = v.strictObject({ engagementId: id });

export const engagementActions = {
  confirmBooking: action({ roles: BIDDERS, input: engagement }),
  reconfirm: action({
    roles: BIDDERS,
    input: v.strictObject({ engagementId: id, eventRevision: seenRevision }),
  }),
  markDelivered: action({ roles: BIDDERS, input: engagement }),
  confirmComplete: action({ roles: ORGANIZERS, input: engagement }),
  cancelEngagement: action({
    roles: TRADERS,
    input: v.strictObject({
      engagementId: id,
      reason: oneOf([...CANCEL_REASONS.organizer, ...CANCEL_REASONS.provider]),
      note: cancelNote,
    }),
  }),
  writeReview: action({
    roles: TRADERS,
    input: v.strictObject({ engagementId: id, ...reviewFields }),
  }),
  reportProblem: action({
    roles: TRADERS,
    input: v.strictObject({ engagementId: id, text: problemText }),
  }),
  withdrawProblem: action({ roles: TRADERS, input: engagement }),
  concedeProblem: action({ roles: TRADERS, input: engagement }),
};
