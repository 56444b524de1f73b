import { useState } from 'react';
import { boxAround, distanceKm } from '../../../domain/geo';
import type { Listing } from '../../../domain/model/listings';
import { boxWithin, fallsIn, PERIODS, periodsAt, type Period } from '../../../domain/outings';
import { useCounts } from '../../hooks/useCounts';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { usePaged } from '../../hooks/usePaged';
import { listingsIn } from '../../services/api/listings';
import { COUNT_LIMIT, type ListSource } from '../../services/api/sources';
import { useOnline } from '../../store/network';
import { useNarrowed } from './useNarrowed';

/** The public events within a distance of the seeker's city, and how many each period has. */
export function useParties(radiusKm: number) {
  const me = useMe();
  const city = me.city!;
  const online = useOnline();
  const bounds = periodsAt(useNow(), city.timeZone);
  const [period, setPeriod] = useState<Period>('all');

  // Firestore can only search a box, so its corners are cut off here.
  const around = (name: Period) => listingsIn(boxAround(city, radiusKm), name, city.timeZone);
  const belongsTo = (name: Period) => (listing: Listing) =>
    fallsIn(listing, bounds[name]) &&
    distanceKm(city, listing.place) <= radiusKm &&
    !me.blockedIds.includes(listing.ownerId);

  const all = usePaged(around('all'));
  const holdsAllOf = (name: Period) =>
    !all.hasMore || (all.data?.at(-1)?.startAt ?? 0) >= bounds[name].startsBefore;
  const needsOwnList = period !== 'all' && online && !holdsAllOf(period);
  const own = usePaged(needsOwnList ? around(period) : null);

  // A box inside the circle gives the least that there can be. If the box around the circle holds
  // no more than that one, the figures are exact.
  const inside = (name: Period) => listingsIn(boxWithin(city, radiusKm), name, city.timeZone);
  const countable: Record<string, ListSource<Listing>> = {
    ...Object.fromEntries(PERIODS.map(name => [name, inside(name)])),
    atMost: around('all'),
  };
  const counts = useCounts(all.hasMore && me.blockedIds.length === 0 ? countable : {}, all);
  const exact = counts.all === counts.atMost && (counts.all ?? Infinity) < COUNT_LIMIT;

  function tallyOf(name: Period): { count?: number; orMore?: boolean } {
    const loaded = all.data?.filter(belongsTo(name)).length;
    if (loaded === undefined || holdsAllOf(name)) return { count: loaded };
    const count = Math.max(loaded, counts[name] ?? 0);
    if (exact) return { count };
    return count > 0 ? { count, orMore: true } : {};
  }

  const { midweek } = bounds;
  const hasMidweek = midweek.startsFrom < midweek.startsBefore && tallyOf('midweek').count !== 0;
  const offered = PERIODS.filter(name => name !== 'midweek' || hasMidweek || name === period);
  return {
    period,
    setPeriod,
    periods: offered.map(value => ({ value, ...tallyOf(value) })),
    list: useNarrowed(needsOwnList ? own : all, belongsTo(period), `${period} ${radiusKm}`),
  };
}
