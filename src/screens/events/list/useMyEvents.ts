import { EVENT_GROUPS, groupOf, type EventGroup } from '../../../../domain/eventGroups';
import { useCounts } from '../../../hooks/useCounts';
import { useMe } from '../../../hooks/useMe';
import { usePaged, type Paged } from '../../../hooks/usePaged';
import { eventsOf } from '../../../services/api/events';
import { useDraftParcels } from '../draftQueue';
import { withQueuedDrafts, type EventRow } from './eventRows';

export function useMyEvents(group: EventGroup | null, clientKey: string | null) {
  const me = useMe();
  const parcels = useDraftParcels();
  const all = usePaged(eventsOf(me.id, null, clientKey));
  const allStored = all.data ?? [];
  // Most people's events fit in one page, and then every chip works at once and offline.
  const whole = all.data !== undefined && !all.hasMore;
  const narrowed = usePaged(eventsOf(me.id, whole ? null : group, clientKey));
  const source = whole || !group ? all : narrowed;

  const rows = withQueuedDrafts(source.data ?? [], parcels, clientKey).filter(
    row => !group || groupOf(row) === group,
  );
  const list: Paged<EventRow> = {
    ...source,
    data: source.data || rows.length > 0 ? rows : undefined,
  };

  const counted = useCounts(
    Object.fromEntries(
      all.hasMore ? EVENT_GROUPS.map(name => [name, eventsOf(me.id, name, clientKey)]) : [],
    ),
    { ...source, data: source.data?.map(event => ({ id: event.id + groupOf(event) })) },
  );
  const allRows = withQueuedDrafts(allStored, parcels, clientKey);
  const countOf = (name: EventGroup) => {
    const stored = whole
      ? allStored.filter(event => groupOf(event) === name).length
      : counted[name];
    const queued = name === 'draft' ? allRows.length - allStored.length : 0;
    return stored === undefined ? undefined : stored + queued;
  };

  return { list, countOf, parcels, hasEvents: clientKey !== null || allRows.length > 0 };
}
