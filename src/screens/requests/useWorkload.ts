import { clashOf } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { bookingsDuring, settingsOf } from '../../services/api/providerSettings';

/** What the provider brings to these requests: templates, and a calendar that they may clash with. */
export function useWorkload(requests: Match[] = []) {
  const me = useMe();
  const settings = useLive(settingsOf(me.id)).data;
  const span = {
    startAt: Math.min(...requests.map(({ event }) => event.startAt)),
    endAt: Math.max(...requests.map(({ event }) => event.endAt)),
  };
  // With no limit on events at once, no booking can clash, so none is read.
  const bookings = useLive(
    settings?.capacity && requests.length > 0 ? bookingsDuring(me.id, span) : null,
  );
  return {
    templates: settings?.templates ?? [],
    clashOf: (request: Match) =>
      settings && request.open ? clashOf(request, settings, bookings.data ?? []) : null,
  };
}
