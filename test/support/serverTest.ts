import { Refused } from '../../domain/refusals';
import { Market } from './market';

/** A fresh, empty marketplace for each test of the importing file. */
export let market;

beforeEach(() => {
  market = new Market();
});

afterEach(() => market.close());

/** The code that a call is refused with, or "allowed". Any other failure is thrown. */
export async function outcomeOf(call) {
  try {
    await call;
    return 'allowed';
  } catch (error) {
    if (error instanceof Refused) return error.refusal.code;
    throw error;
  }
}
