import { setTimeout as sleep } from 'node:timers/promises';
import { invokeCallable } from '../support/callable';
import { Market } from '../support/market';
import { checkMarket } from './invariants';

/** `busy` asks the user to try again, so the call is repeated until it has a final outcome. */
async function callUntilDecided(market, call) {
  for (;;) {
    const outcome = (await invokeCallable(market, ...call))?.code ?? 'allowed';
    if (outcome !== 'busy') return outcome;
  }
}

/**
 * Runs a race in a new market, checks the invariants and returns a row in the form of `validResults`.
 * The second call starts `offsetMs` after the first, or before it if `offsetMs` is negative.
 */
export async function runRace({ arrangeCalls, observeState }, offsetMs = 0) {
  const market = new Market();
  try {
    const [firstCall, secondCall] = await arrangeCalls(market);
    const outcomes = await Promise.all([
      sleep(Math.max(0, -offsetMs)).then(() => callUntilDecided(market, firstCall)),
      sleep(Math.max(0, offsetMs)).then(() => callUntilDecided(market, secondCall)),
    ]);
    return [...outcomes, observeState(await checkMarket(market))];
  } finally {
    await market.close();
  }
}
