import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { SEEN_AT_ONCE } from '../../../domain/actions/offers';
import type { Bid } from '../../../domain/model/bids';
import { asSeen, markBidsSeen } from '../../services/api/offers';
import { useOnline } from '../../store/network';

/** Tells providers that their offers are on the organizer's screen. */
export function useMarkSeen(shown: Bid[]): void {
  const focused = useIsFocused();
  const online = useOnline();
  const unseen = shown.filter(bid => bid.status === 'pending' && !bid.seenByOrganizer);
  const batch = JSON.stringify(unseen.slice(0, SEEN_AT_ONCE).map(asSeen));
  const due = focused && online && unseen.length > 0;
  useEffect(() => {
    // Offers that could not be marked are still unseen on the next visit, which tries again.
    if (due) markBidsSeen({ bids: JSON.parse(batch) }).catch(() => {});
  }, [due, batch]);
}
