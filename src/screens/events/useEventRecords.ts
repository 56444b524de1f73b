import { useMemo } from 'react';
import type { EventRecords } from '../../../domain/model/events';
import { combineLive } from '../../hooks/combineLive';
import { useLive, type Live } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { bookedForEvent, eventById, needsOfEvent } from '../../services/api/events';

/** An event with its needs, in order, and its uncancelled engagements. */
export function useEventRecords(eventId: string): Live<EventRecords | null> {
  const me = useMe();
  const parts = [
    useLive(eventById(eventId)),
    useLive(needsOfEvent(me.id, eventId)),
    useLive(bookedForEvent(me.id, eventId)),
  ] as const;
  const [{ data: event }, { data: needs }, { data: engagements }] = parts;

  const data = useMemo(() => {
    if (!event) return event;
    if (!needs || !engagements) return undefined;
    const inOrder = event.needIds.flatMap(id => needs.find(need => need.id === id) ?? []);
    return { event, needs: inOrder, engagements };
  }, [event, needs, engagements]);

  return { ...combineLive<unknown[]>(...parts), data };
}
