import { useState } from 'react';
import { isOrganizer } from '../../../domain/roles';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { ListSource } from '../../services/api/sources';
import {
  counteredBids,
  engagementsWaitingOn,
  flaggedBids,
  needsWithOffers,
  unseenRevisions,
} from '../../services/api/todo';
import { bidTask, offersTask, revisionTask, stepTasks, type Task } from './tasks';

const SHOWN_FOLDED = 3;

/** The first rows of a list. While a longer window loads, the shorter one stays. */
function useFirst<Row>(count: number, list: ListSource<Row> | false): Row[] {
  const { data } = useLive(list ? list.first(count) : null);
  const [kept, keep] = useState(data);
  if (data && data !== kept) keep(data);
  return data ?? kept ?? [];
}

/** What waits on the signed-in person. Each list reads only one row more than can show. */
export function useTasks() {
  const { id, role, hasProviderProfile: bids } = useMe();
  const format = useFormat();
  const organizes = isOrganizer(role);
  const [shown, setShown] = useState(SHOWN_FOLDED);
  const count = shown + 1;
  const hired = useFirst(count, organizes && engagementsWaitingOn(id, 'organizer'));
  const revised = useFirst(count, organizes && unseenRevisions(id));
  const needs = useFirst(count, organizes && needsWithOffers(id));
  const jobs = useFirst(count, bids && engagementsWaitingOn(id, 'provider'));
  const countered = useFirst(count, bids && counteredBids(id));
  const flagged = useFirst(count, bids && flaggedBids(id));

  const found: Task[] = [
    ...hired.flatMap(engagement => stepTasks(engagement, 'organizer', format)),
    ...jobs.flatMap(engagement => stepTasks(engagement, 'provider', format)),
    ...[...countered, ...flagged].map(bid => bidTask(bid, format)),
    ...revised.map(bid => revisionTask(bid, format)),
    ...needs.filter(need => !revised.some(bid => bid.needId === need.id)).map(offersTask),
  ];
  const tasks = [...new Map(found.map(task => [task.id, task])).values()];
  return {
    tasks: [...tasks.filter(task => !task.canWait), ...tasks.filter(task => task.canWait)].slice(
      0,
      shown,
    ),
    showMore: tasks.length > shown ? () => setShown(shown * 3) : null,
    showFewer: Math.min(shown, tasks.length) > SHOWN_FOLDED ? () => setShown(SHOWN_FOLDED) : null,
  };
}
