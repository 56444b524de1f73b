import type { Interest } from '../../../domain/model/listings';
import { useLive, type Live } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { interestIn, listingById } from '../../services/api/listings';

export type KnownParty = Pick<Interest, 'listing' | 'state'>;

/** A listing. Once it is gone, a seeker who marked it still has their copy, which says why. */
export function useParty(eventId: string): Live<KnownParty | null> {
  const me = useMe();
  const listed = useLive(listingById(eventId));
  const listing = listed.data;
  const usesCopy = listing === null && me.interestIds.includes(eventId);
  const copy = useLive(usesCopy ? interestIn(eventId, me.id) : null);
  return usesCopy ? copy : { ...listed, data: listing && { listing, state: 'listed' } };
}
