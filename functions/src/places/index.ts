import type { Area } from '../core/handlers';
import { gazetteerIn } from './gazetteer';
import { searchPlaces } from './searchPlaces';
import { townsAround } from './townsAround';

export const places = {
  actions: {
    searchPlaces: {
      staged: async ({ backend }, { query, near }) =>
        searchPlaces(gazetteerIn(backend.dataFolder), query, near),
    },
    townsAround: {
      staged: async ({ backend }, pin) => townsAround(gazetteerIn(backend.dataFolder), pin),
    },
  },
  jobs: {},
} satisfies Area;
