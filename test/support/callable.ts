import { HttpsError } from 'firebase-functions/https';
import { newId } from '../../dev/actors';
import { endpointOf } from '../../domain/actions';
import { createFunctions } from '../../functions/src/createFunctions';

/**
 * Runs an action's callable in this process, as `caller` or signed out if `caller` is null. Resolves
 * to the refusal that the app would receive, or null. What the app would see as "internal" is thrown.
 */
export async function invokeCallable(market, caller, action, input) {
  const callable = createFunctions(market.backend)[endpointOf(action)];
  const auth = caller && { uid: caller.id, token: { auth_time: market.now() / 1000 } };
  try {
    await callable.run({ auth, data: { action, input, requestId: newId() } });
    return null;
  } catch (error) {
    if (error instanceof HttpsError) return error.details;
    throw error;
  }
}
