import { bringForward } from '../../dev/functions/timeTravel';
import { waitForJobs } from '../../dev/functions/waitForJobs';
import { PROJECT_ID } from '../../dev/stack/ports';
import { Market, townAt } from './market';

/** The marketplace that the browser sees. Its triggers run, and its clock is the real one. */
export class LiveMarket extends Market {
  /** Tests share this project, so each gets a town far from every other's. */
  static async open() {
    const market = new LiveMarket(PROJECT_ID);
    const counter = market.db.firestore.doc('localCounters/towns');
    const plot = await market.db.firestore.runTransaction(async transaction => {
      const taken = (await transaction.get(counter)).get('taken') ?? 0;
      transaction.set(counter, { taken: taken + 1 });
      return taken;
    });
    market.town = townAt(-45 + 3 * (Math.floor(plot / 25) % 25), -170 + 3 * (plot % 25));
    return market;
  }

  settle() {
    return waitForJobs(this.backend);
  }

  async start(event) {
    await bringForward(this.backend, event.id, 'start');
    await this.settle();
  }
}
