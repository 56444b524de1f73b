import { useEffect, useEffectEvent, useState } from 'react';
import type { BasePlans, EventPlan } from '../../../../domain/actions/events';
import { getEditablePlan } from '../../../../domain/eventPlan';
import type { Live } from '../../../hooks/useLive';
import { useParcels } from '../../../hooks/useParcels';
import { getBasePlansAfter, lastKnownDraft, noteDraft } from '../draftQueue';
import { useEventRecords } from '../useEventRecords';

interface OpeningPlan {
  plan: EventPlan;
  basePlans: BasePlans;
}

/**
 * The plan that the editor starts from: an unsynced one, else the server's. A saved copy is used
 * only when the server cannot answer.
 */
export function useOpeningPlan(eventId: string) {
  const records = useEventRecords(eventId);
  const queued = useParcels('saveDraft').find(({ input }) => input.eventId === eventId);
  const [opened, setOpened] = useState<OpeningPlan>();
  const { data, fresh, refusal } = records;
  const published = data && data.event.status !== 'draft' ? data : undefined;

  function getSavedPlan() {
    const stored = data && getEditablePlan(data);
    if (fresh) return stored;
    if (!refusal) return undefined;
    return published ? stored : (lastKnownDraft(eventId) ?? stored);
  }
  function getOpeningPlan() {
    if (queued) return { plan: queued.input.plan, basePlans: getBasePlansAfter(queued) };
    const plan = getSavedPlan();
    return plan && { plan, basePlans: [plan] };
  }
  const openingPlan = opened ?? getOpeningPlan();
  if (openingPlan && !opened) setOpened(openingPlan);

  const isDraft = !published;
  useEffect(() => {
    if (opened) noteDraft(eventId, isDraft ? opened.plan : null);
  }, [eventId, opened, isDraft]);

  // The rules end the listener of a draft that has never synced, so it restarts once the draft has.
  const needsListener = opened !== undefined && data === null && !queued;
  const restartListener = useEffectEvent(() => records.retry());
  useEffect(() => {
    if (needsListener) restartListener();
  }, [needsListener]);

  const opening: Live<OpeningPlan | null> = { ...records, data: openingPlan };
  return { opening, published, serverRecords: fresh && data ? data : undefined };
}
