import { readState } from '../state';
import { COPY_INVARIANTS } from './copies';
import { MATCHING_INVARIANTS } from './matching';
import { MONEY_INVARIANTS } from './money';
import { TRANSITION_INVARIANTS } from './transitions';
import { WORKFLOW_INVARIANTS } from './workflow';

const STATE_INVARIANTS = {
  ...WORKFLOW_INVARIANTS,
  ...MONEY_INVARIANTS,
  ...MATCHING_INVARIANTS,
  ...COPY_INVARIANTS,
};

function checkInvariants(invariants, ...args) {
  for (const [name, checkInvariant] of Object.entries(invariants)) {
    try {
      checkInvariant(...args);
    } catch (cause) {
      throw new Error(`Invariant violated: ${name}. ${cause.message}`, { cause });
    }
  }
}

/** Checks what must hold whenever no job is due. */
export const checkState = (state, now) => checkInvariants(STATE_INVARIANTS, state, now);

/** Checks what must hold across any change. */
export const checkTransition = (before, after, request) =>
  checkInvariants(TRANSITION_INVARIANTS, before, after, request);

/** Runs a market's due jobs, then checks and returns the state of its whole database. */
export async function checkMarket(market) {
  await market.settle();
  const state = await readState(market.db.firestore);
  checkState(state, market.now());
  return state;
}
