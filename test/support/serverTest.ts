import { assertIndexesDeclared } from '../indexes/indexUsage';
import { Market } from './market';

export { getOutcome as outcomeOf } from './outcome';

/** A fresh, empty marketplace for each test of the importing file. */
export let market;

beforeEach(() => {
  market = new Market();
});

afterEach(async () => {
  await market.close();
  await assertIndexesDeclared(market.projectId);
});
