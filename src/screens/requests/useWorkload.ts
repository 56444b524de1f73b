import { findClash } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { getHeldSlotsSource, settingsOf } from '../../services/api/providerSettings';

/** The signed-in provider's bid templates, and a test of a request against their calendar. */
export function useWorkload() {
  const me = useMe();
  const settings = useLive(settingsOf(me.id)).data;
  // With a null capacity no booking can clash, so the slots are not read.
  const heldSlots = useLive(settings?.capacity ? getHeldSlotsSource(me.id) : null).data;
  const slots = Object.values(heldSlots?.byEngagementId ?? {});
  return {
    templates: settings?.templates ?? [],
    getClash: (request: Match) =>
      settings && request.open ? findClash(request, settings, slots) : null,
  };
}
