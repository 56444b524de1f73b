import { useEffect, useState } from 'react';
import type { EventPlan } from '../../../../domain/actions/events';
import { planOf } from '../../../../domain/eventPlan';
import type { Live } from '../../../hooks/useLive';
import { useParcels } from '../../../hooks/useParcels';
import { lastKnownDraft, noteDraft } from '../draftQueue';
import { useEventRecords } from '../useEventRecords';

/**
 * The plan that the editor starts from: an unsynced one, else the server's. A saved copy is used
 * only when the server cannot answer, since saving on top of it could undo a later change.
 */
export function useOpeningPlan(eventId: string) {
  const records = useEventRecords(eventId);
  const queued = useParcels('saveDraft').find(({ input }) => input.eventId === eventId);
  const [held, hold] = useState<EventPlan>();
  const { data, fresh, refusal } = records;
  const published = data && data.event.status !== 'draft' ? data : undefined;

  function latest() {
    const stored =
      data &&
      planOf(
        data.event,
        data.needs.filter(({ status }) => status !== 'closed'),
      );
    if (queued) return queued.input.plan;
    if (fresh) return stored;
    if (!refusal) return undefined;
    return published ? stored : (lastKnownDraft(eventId) ?? stored);
  }
  const plan = held ?? latest();
  if (plan && !held) hold(plan);

  const isDraft = !published;
  useEffect(() => {
    if (held) noteDraft(eventId, isDraft ? held : null);
  }, [eventId, held, isDraft]);

  const opening: Live<EventPlan | null> = { ...records, data: plan };
  return { opening, published };
}
