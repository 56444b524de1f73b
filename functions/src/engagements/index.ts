import type { Area } from '../core/handlers';
import { concedeProblem, reportProblem, withdrawProblem } from './problems';
import { revealReviews, writeReview } from './reviews';
import { autoComplete, cancelEngagement, plainMove, reconfirm } from './steps';

export const engagements = {
  actions: {
    confirmBooking: plainMove('confirmBooking'),
    markDelivered: plainMove('markDelivered'),
    confirmComplete: plainMove('confirmComplete'),
    reconfirm,
    cancelEngagement,
    writeReview,
    reportProblem,
    withdrawProblem,
    concedeProblem,
  },
  jobs: { autoComplete, revealReviews },
} satisfies Area;
