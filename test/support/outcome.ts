import { Refused } from '../../domain/refusals';

/** The code that a call is refused with, or "allowed". Any other failure is thrown. */
export async function getOutcome(call) {
  try {
    await call;
    return 'allowed';
  } catch (error) {
    if (error instanceof Refused) return error.refusal.code;
    throw error;
  }
}
