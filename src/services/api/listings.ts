import type { Box } from '../../../domain/geo';
import { interestId, type Listing } from '../../../domain/model/listings';
import { periodsAt, type Period } from '../../../domain/outings';
import { readCache, writeCache } from '../storage/cache';
import { documentIn, listIn, type ListSource } from './sources';

/** A list whose query holds the present time. Its key does not, so its saved copy is found again. */
function asOfNow<Row>(name: unknown[], listAt: (now: number) => ListSource<Row>): ListSource<Row> {
  const key = JSON.stringify(name);
  const current = () => listAt(Date.now());
  return {
    key,
    count: () => current().count(),
    createRangeWatcher: () => current().createRangeWatcher(),
    first: count => ({
      key: `${key}:${count}`,
      watch: (onData, onError) => current().first(count).watch(onData, onError),
    }),
  };
}

/** The listings in a box and a period, soonest first. */
export function listingsIn(box: Box, period: Period, timeZone: string) {
  const boundsAt = (now: number) => periodsAt(now, timeZone)[period];
  const { startsFrom, startsBefore } = boundsAt(Date.now());
  return asOfNow(['listings', box, period, startsFrom, startsBefore], now =>
    listIn(
      'listings',
      [
        ['startAt', '>=', startsFrom],
        ['startAt', '<', startsBefore],
        ['endAt', '>', boundsAt(now).endsAfter],
        ['place.lat', '>=', box.minLat],
        ['place.lat', '<=', box.maxLat],
        ['place.lng', '>=', box.minLng],
        ['place.lng', '<=', box.maxLng],
      ],
      ['startAt', 'asc'],
    ),
  );
}

export const listingById = (eventId: string) => documentIn('listings', eventId);

/** Saves a list's row as the listing itself, so that its page opens at once, even offline. */
export const keepListing = (listing: Listing) => writeCache(listingById(listing.id).key, listing);
export const keptListing = (eventId: string) => readCache<Listing>(listingById(eventId).key);

export const interestIn = (eventId: string, seekerId: string) =>
  documentIn('interests', interestId(eventId, seekerId));

export const upcomingInterests = (seekerId: string) =>
  asOfNow(['upcomingInterests', seekerId], now =>
    listIn(
      'interests',
      [
        ['seekerId', '==', seekerId],
        ['listing.endAt', '>', now],
      ],
      ['listing.startAt', 'asc'],
    ),
  );

export const pastInterests = (seekerId: string) =>
  asOfNow(['pastInterests', seekerId], now =>
    listIn(
      'interests',
      [
        ['seekerId', '==', seekerId],
        ['listing.endAt', '<=', now],
      ],
      ['listing.endAt', 'desc'],
    ),
  );
