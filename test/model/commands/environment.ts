import { sortBy } from 'es-toolkit';
import { COMMANDS as OPERATOR_COMMANDS } from '../../../functions/src/operator/commands';
import { DECLINED, SUCCEEDS, swipe } from '../../support/books';
import { injectFault } from '../../support/faults';
import { DAY, HOUR, MINUTE } from '../constants';
import { hasOpenProblem, listMembers } from '../selectors';

const CARD_OUTCOMES = [SUCCEEDS, SUCCEEDS, SUCCEEDS, SUCCEEDS, DECLINED, { status: 'pending' }];

const OUTAGES = [
  ['payments', 'createIntent'],
  ['payments', 'confirm'],
  ['payments', 'cancelIntent'],
  ['payments', 'refund'],
  ['mail', 'send'],
].flatMap(([adapter, method]) => ['before', 'after'].map(when => ({ adapter, method, when })));

const defineOperatorCommand = (name, weight, listDocuments) => ({
  weight,
  listTargets: state => listDocuments(state).map(({ id }) => id),
  run: (id, { market }) => OPERATOR_COMMANDS[name].run(market.backend, id),
});

const defineClockCommand = (weight, listInstants) => ({
  weight,
  // Jobs have random ids, so their instants are sorted to make a seed reproducible.
  listTargets: (state, now) =>
    listInstants(state, now)
      .filter(instant => instant > now)
      .sort((a, b) => a - b),
  run(instant, simulation) {
    simulation.now = instant;
  },
});

const listOpenProblems = state => state.list('engagements').filter(hasOpenProblem);

/** What happens outside the app: the operator, the payment sheet, outages and time. */
export const ENVIRONMENT_COMMANDS = {
  suspendAccount: defineOperatorCommand('suspend', 0.7, listMembers),
  restoreAccount: defineOperatorCommand('restore', 10, state =>
    state.list('users', { suspended: true, deleted: false }),
  ),
  upholdProblem: defineOperatorCommand('refund', 3, listOpenProblems),
  rejectProblem: defineOperatorCommand('keep', 3, listOpenProblems),
  removeContent: defineOperatorCommand('remove', 3, state =>
    sortBy(state.list('reports', { status: 'open' }), ['createdAt']),
  ),

  /** The server learns the outcome only from a later `confirmPayment` or reconciliation. */
  offerCard: {
    weight: 60,
    listTargets: state =>
      state
        .list('payments')
        .filter(({ providerRef }) => {
          const outcome = state.get('localCharges', providerRef)?.outcome;
          return outcome && outcome.status !== 'succeeded' && outcome.failure !== 'abandoned';
        })
        .flatMap(({ providerRef }) =>
          CARD_OUTCOMES.map(outcome => ({ clientSecret: providerRef, outcome })),
        ),
    run: (intent, { market }) => swipe(market, intent, intent.outcome),
  },

  startOutage: {
    weight: 3,
    listTargets: () => OUTAGES,
    run({ adapter, method, when }, { market, outages }) {
      outages.push(injectFault(market, adapter, method, { when }));
    },
  },

  advanceClock: defineClockCommand(3, (_, now) =>
    [10 * MINUTE, 10 * MINUTE, 2 * HOUR, DAY].map(duration => now + duration),
  ),
  advanceToEventStart: defineClockCommand(10, state =>
    state.list('engagements', { status: 'confirmed' }).map(({ event }) => event.startAt),
  ),
  advanceToDeadline: defineClockCommand(3, state =>
    state
      .list('jobs', { kind: ['autoComplete', 'revealReviews', 'returnMoney'] })
      .flatMap(({ runAt }) => [runAt - 1, runAt]),
  ),
};
