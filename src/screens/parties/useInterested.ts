import { useState } from 'react';
import { interestId, type Interest } from '../../../domain/model/listings';
import { useCounts } from '../../hooks/useCounts';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { useParcels } from '../../hooks/useParcels';
import { keptListing, pastInterests, upcomingInterests } from '../../services/api/listings';
import { isRefused } from '../../store/outbox';

export const TENSES = ['upcoming', 'past'] as const;

type Marked = Pick<Interest, 'id' | 'listing' | 'state'>;

/** The events that the seeker has marked, as they will be once the queued changes have synced. */
export function useInterested() {
  const { id } = useMe();
  const [tense, setTense] = useState<(typeof TENSES)[number]>('upcoming');
  const lists = { upcoming: upcomingInterests(id), past: pastInterests(id) };
  const stored = usePaged(lists[tense]);
  const counts = useCounts(lists, stored);

  let rows: Marked[] | undefined = stored.data;
  for (const parcel of useParcels('setInterest')) {
    if (isRefused(parcel)) continue;
    const { eventId, interested } = parcel.input;
    const listing = interested && tense === 'upcoming' && keptListing(eventId);
    rows = rows?.filter(row => row.listing.id !== eventId);
    if (!listing) continue;
    const added: Marked = { id: interestId(eventId, id), listing, state: 'listed' };
    rows = [...(rows ?? []), added].sort((a, b) => a.listing.startAt - b.listing.startAt);
  }

  return {
    tense,
    setTense,
    list: { ...stored, data: rows },
    counts: stored.data && !stored.hasMore ? { ...counts, [tense]: rows?.length } : counts,
  };
}
