import { MINUTE } from './constants';
import { RACES } from './races';
import { runRace } from './runRace';

// A race spends most of its time waiting for the emulator's lock timeout, so they run concurrently.
test.concurrent.each(Object.entries(RACES))(
  '%s ends as if one call had come first',
  async (_, race) => {
    expect(race.validResults).toContainEqual(await runRace(race));
  },
  3 * MINUTE,
);
