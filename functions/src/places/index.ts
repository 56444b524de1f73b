import { setImmediate } from 'node:timers/promises';
import type { Area } from '../core/handlers';
import { gazetteerIn } from './gazetteer';
import { searchPlaces } from './searchPlaces';
import { townsAround } from './townsAround';

export const places = {
  actions: {
    searchPlaces: {
      async preload({ dataFolder }, _userId, { query, near }) {
        // The search blocks the event loop, so the account's read has to be sent first.
        await setImmediate();
        const results = searchPlaces(gazetteerIn(dataFolder), query, near);
        return async () => results;
      },
    },
    townsAround: {
      staged: async ({ backend }, pin) => townsAround(gazetteerIn(backend.dataFolder), pin),
    },
  },
  jobs: {},
} satisfies Area;
