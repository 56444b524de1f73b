import { EVENT_GROUPS, groupOf, type EventGroup } from '../../../../domain/eventGroups';
import type { Event } from '../../../../domain/model/events';
import { useCounts } from '../../../hooks/useCounts';
import { useMe } from '../../../hooks/useMe';
import { usePaged, type Paged } from '../../../hooks/usePaged';
import { eventsOf } from '../../../services/api/events';
import { useDraftParcels } from '../draftQueue';
import { withQueuedDrafts, type EventRow } from './eventRows';

const FIRST_PAGE_SIZE = 20;

/** The groups that can have events after the first page of `events`, which are sorted by group. */
function getGroupsAfterFirstPage(events: Event[]): EventGroup[] {
  const lastEvent = events[FIRST_PAGE_SIZE - 1];
  return lastEvent ? EVENT_GROUPS.slice(EVENT_GROUPS.indexOf(groupOf(lastEvent))) : [];
}

export function useMyEvents(group: EventGroup | null, clientKey: string | null) {
  const me = useMe();
  const parcels = useDraftParcels();
  const all = usePaged(eventsOf(me.id, null, clientKey), FIRST_PAGE_SIZE);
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

  const serverCountedGroups = all.hasMore ? getGroupsAfterFirstPage(allStored) : [];
  const counted = useCounts(
    Object.fromEntries(serverCountedGroups.map(name => [name, eventsOf(me.id, name, clientKey)])),
    { ...source, data: source.data?.map(event => ({ id: event.id + groupOf(event) })) },
  );
  const allRows = withQueuedDrafts(allStored, parcels, clientKey);
  const countOf = (name: EventGroup) => {
    const stored = serverCountedGroups.includes(name)
      ? counted[name]
      : all.data?.filter(event => groupOf(event) === name).length;
    const queued = name === 'draft' ? allRows.length - allStored.length : 0;
    return stored === undefined ? undefined : stored + queued;
  };

  return { list, countOf, parcels, hasEvents: clientKey !== null || allRows.length > 0 };
}
