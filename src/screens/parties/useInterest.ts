import { useState } from 'react';
import type { Listing } from '../../../domain/model/listings';
import { useMe } from '../../hooks/useMe';
import { useParcels } from '../../hooks/useParcels';
import { keepListing } from '../../services/api/listings';
import { discardParcel, isRefused, post } from '../../store/outbox';

/** Whether the seeker is interested in an event, counting a change that has yet to sync. */
export function useInterest(listing: Listing) {
  const eventId = listing.id;
  const stored = useMe().interestIds.includes(eventId);
  const parcels = useParcels('setInterest').filter(({ input }) => input.eventId === eventId);
  const refused = parcels.filter(isRefused);
  const queued = parcels.filter(parcel => !isRefused(parcel)).at(-1)?.input.interested;

  // The server's answer can come before the changed account does. The heart must not flicker.
  const [awaited, setAwaited] = useState<boolean>();
  const settled = awaited === stored || refused.length > 0;
  const expected = queued ?? (settled ? undefined : awaited);
  if (expected !== awaited) setAwaited(expected);

  const interested = expected ?? stored;
  return {
    interested,
    toggle() {
      refused.forEach(discardParcel);
      if (!interested) keepListing(listing);
      void post({ action: 'setInterest', input: { eventId, interested: !interested } });
    },
  };
}
