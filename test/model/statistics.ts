import { sumBy } from 'es-toolkit';
import { findStep } from './selectors';

const filterEngagements = predicate => state => state.list('engagements').filter(predicate);

/** States that take a long sequence of actions to reach. Each lists the documents that are in it. */
const DEEP_STATES = {
  'engagement completed': state => state.list('engagements', { status: 'completed' }),
  'engagement auto-completed': filterEngagements(
    engagement => findStep(engagement, 'completed')?.by === 'system',
  ),
  'event completed': state => state.list('events', { status: 'completed' }),
  'review revealed': state => state.list('reviews', { revealed: true }),
  'balance paid': state => state.list('engagements', { balancePaid: true }),
  'payment refunded': state => state.list('payments', { status: 'refunded' }),
  'surplus charge refunded': state => state.list('payments', { status: 'refunded', surplus: true }),
  'problem ended': filterEngagements(({ problem }) => problem?.ending),
  'late cancellation disputed': filterEngagements(
    engagement => engagement.problem && !findStep(engagement, 'delivered'),
  ),
};

/** What a set of simulations did and reached. */
export class Statistics {
  /** `{ accepted, refused, repeated }` by action. */
  actions = {};
  /** Counts of everything else: jobs, faults, clock jumps, edit conflicts and operator commands. */
  occurrences = {};
  deepStates = {};

  countAction(action, column) {
    this.actions[action] ??= { accepted: 0, refused: 0, repeated: 0 };
    this.actions[action][column] += 1;
  }

  countOccurrence(name) {
    this.occurrences[name] = (this.occurrences[name] ?? 0) + 1;
  }

  countDeepStates(finalState) {
    for (const [name, listDocuments] of Object.entries(DEEP_STATES))
      this.deepStates[name] = (this.deepStates[name] ?? 0) + listDocuments(finalState).length;
  }

  getTotal(column) {
    return sumBy(Object.values(this.actions), counts => counts[column]);
  }
}
