import assert from 'node:assert/strict';
import { Actor } from '../../dev/actors';
import { Refused } from '../../domain/refusals';
import { assertEqual, assertSameState } from './invariants/assertions';
import { findEditablePlan } from './selectors';

/** Refusals that depend on the caller's account and not on the action's target. */
const ACCOUNT_REFUSALS = {
  account_closed: user => user.deleted,
  account_suspended: user => user.suspended,
  profile_incomplete: user => user.city === null,
};

const isAccountRefusal = (state, userId, code) =>
  ACCOUNT_REFUSALS[code]?.(state.get('users', userId)) ?? false;

/** Resolves to `{ result }` or `{ refusal }`. Any other failure is thrown. */
async function callAction({ market, trace }, { userId, action, input, requestId }) {
  trace.push(`${requestId}: ${userId} ${action} ${JSON.stringify(input)}`);
  const actor = new Actor(market.backend, userId, `${userId}@example.com`);
  try {
    return { result: await actor.call(action, input, requestId) };
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    trace.push(`${requestId}: refused with ${error.refusal.code}`);
    return { refusal: error.refusal.code };
  }
}

/** A stale view is no conflict unless the event's plan has changed since. */
function checkEditConflict(simulation, { action, input: { eventId }, view }) {
  assert.notDeepEqual(
    findEditablePlan(simulation.state, eventId),
    findEditablePlan(view, eventId),
    `${action} was refused with edit_conflict, but the plan of ${eventId} has not changed`,
  );
  simulation.statistics.countOccurrence('edit conflict');
}

/** Sends a request for the first time. `request.refusals` is null if any refusal is legitimate. */
export async function sendRequest(simulation, request) {
  const { action, userId, refusals } = request;
  const before = simulation.state;
  const response = await callAction(simulation, request);
  const { refusal } = response;
  simulation.statistics.countAction(action, refusal ? 'refused' : 'accepted');
  const after = await simulation.refreshState(refusal ? undefined : request);
  if (!refusal) return response;

  const isExpected =
    !refusals || refusals.includes(refusal) || isAccountRefusal(before, userId, refusal);
  assert(isExpected, `The model allows ${action}, but the server refused it with ${refusal}`);
  if (refusal === 'edit_conflict') checkEditConflict(simulation, request);
  // A payment is recorded before the gateway is called, and stays pending until it is reconciled.
  if (action !== 'createIntent' || refusal !== 'gateway_unreachable')
    assertSameState(after, before, `A refused ${action} wrote`);
  return response;
}

/** Sends an accepted request again with the same request id. */
export async function repeatRequest(simulation, request, firstResponse) {
  const { action, userId } = request;
  const before = simulation.state;
  const response = await callAction(simulation, request);
  simulation.statistics.countAction(action, 'repeated');
  if (!isAccountRefusal(before, userId, response.refusal))
    assertEqual(response, firstResponse, `Response to a repeated ${action}`);
  // A repeat that calls the gateway again counts towards the caller's rate.
  assertSameState(await simulation.refreshState(), before, `A repeated ${action} wrote`, ['usage']);
}
