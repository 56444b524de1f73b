import * as v from 'valibot';
import { ADDRESS_MAX, id, point, text } from '../fields';
import type { Place } from '../model/place';
import { ROLES } from '../roles';
import { action, returns } from './define';

export type PlaceRefusal = 'not_listed';

const lookup = { roles: ROLES, endpoint: 'places', beforeSetup: true } as const;

export const placeActions = {
  searchPlaces: action({
    ...lookup,
    input: v.strictObject({ query: text(1, ADDRESS_MAX), near: v.nullable(point) }),
    result: returns<Place[]>(),
  }),
  /** The towns around a pin. The first is the one that the pin belongs to. */
  townsAround: action({ ...lookup, input: point, result: returns<Place[]>() }),
  setInterest: action({
    roles: ['seeker'],
    input: v.strictObject({ eventId: id, interested: v.boolean() }),
  }),
};
