import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY } from '../../../domain/time';
import { useCounts } from '../../hooks/useCounts';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { useMarked, useParcels } from '../../hooks/useParcels';
import { requestLists } from '../../services/api/matches';
import { providerProfileById } from '../../services/api/profiles';

type FilterName = keyof ReturnType<typeof requestLists>;

const SOON_DAYS = 30;

/** What is near depends on how far someone travels. */
const nearFor = (radiusKm = 0) => [100, 50, 25, 10].find(km => km <= radiusKm / 2) ?? 5;

/** The signed-in provider's requests under the chosen filter, with the chips that choose it. */
export function useRequests() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const profile = useLive(providerProfileById(me.id)).data;
  const [filter, setFilter] = useState<FilterName>('all');

  const nearKm = nearFor(profile?.serviceRadiusKm);
  // Whole days, so that the query and its saved copy stay the same all day.
  const soonUntil = (Math.ceil(Date.now() / DAY) + SOON_DAYS) * DAY;
  const lists = requestLists(me.id, soonUntil, nearKm);
  const stored = usePaged(lists[filter]);
  // A mark moves its row at once, and the server's counts only when the mark has arrived.
  const marking = useParcels('mark').some(({ input }) => input.collection === 'matches');
  const counts = useCounts(lists, {
    ...stored,
    data: stored.data?.map(({ id, seen }) => ({ id, status: seen ? 'seen' : 'new' })),
    fresh: stored.fresh && !marking,
  });
  const marked = useMarked('matches', stored.data);
  const data = useMemo(
    () => marked?.filter(({ dismissed }) => dismissed === (filter === 'dismissed')),
    [marked, filter],
  );

  const choices = (Object.keys(lists) as FilterName[]).map(value => ({
    value,
    label: t(`requests.filters.${value}`, { days: SOON_DAYS, distance: format.distance(nearKm) }),
    count: counts[value],
  }));
  return {
    requests: { ...stored, data },
    filters: { choices, value: filter, onChange: (name: FilterName) => setFilter(name) },
    paused: profile?.paused ?? false,
  };
}
