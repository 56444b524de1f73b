import { useState } from 'react';
import type { Side } from '../../../domain/model/engagements';
import { isOrganizer } from '../../../domain/roles';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import type { ListSource } from '../../services/api/sources';
import {
  counteredBids,
  flaggedBids,
  listStepsAfterDelivery,
  listStepsBeforeDelivery,
  needsWithOffers,
  unseenRevisions,
} from '../../services/api/todo';
import { sortTasks } from './sortTasks';
import {
  createBidTask,
  createOffersTask,
  createRevisionTask,
  createStepTasks,
  type Task,
} from './tasks';

const SHOWN_FOLDED = 3;

/** The first rows of a list. While a longer window loads, the shorter one stays. */
function useFirst<Row>(count: number, list: ListSource<Row> | false): Row[] {
  const { data } = useLive(list ? list.first(count) : null);
  const [kept, keep] = useState(data);
  if (data && data !== kept) keep(data);
  return data ?? kept ?? [];
}

/** The most urgent steps that the user owes on `side`. A false `side` reads nothing. */
function useStepTasks(count: number, side: Side | false): Task[] {
  const { id } = useMe();
  const format = useFormat();
  const beforeDelivery = useFirst(count, side && listStepsBeforeDelivery(id, side));
  const afterDelivery = useFirst(count, side && listStepsAfterDelivery(id, side));
  if (!side) return [];
  return [...beforeDelivery, ...afterDelivery].flatMap(engagement =>
    createStepTasks(engagement, side, format),
  );
}

/** What waits on the signed-in person. Each list reads only one row more than can show. */
export function useTasks() {
  const { id, role, hasProviderProfile: bids } = useMe();
  const format = useFormat();
  const organizes = isOrganizer(role);
  const [shown, setShown] = useState(SHOWN_FOLDED);
  const count = shown + 1;
  const organizerSteps = useStepTasks(count, organizes && 'organizer');
  const revised = useFirst(count, organizes && unseenRevisions(id));
  const needs = useFirst(count, organizes && needsWithOffers(id));
  const providerSteps = useStepTasks(count, bids && 'provider');
  const countered = useFirst(count, bids && counteredBids(id));
  const flagged = useFirst(count, bids && flaggedBids(id));

  const found: Task[] = [
    ...organizerSteps,
    ...providerSteps,
    ...[...countered, ...flagged].map(bid => createBidTask(bid, format)),
    ...revised.map(bid => createRevisionTask(bid, format)),
    ...needs.filter(need => !revised.some(bid => bid.needId === need.id)).map(createOffersTask),
  ];
  const tasks = [...new Map(found.map(task => [task.id, task])).values()];
  return {
    tasks: sortTasks(tasks).slice(0, shown),
    showMore: tasks.length > shown ? () => setShown(shown * 3) : null,
    showFewer: Math.min(shown, tasks.length) > SHOWN_FOLDED ? () => setShown(SHOWN_FOLDED) : null,
  };
}
