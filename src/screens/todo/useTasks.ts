import { useState } from 'react';
import { isOrganizer } from '../../../domain/roles';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import {
  counteredBids,
  flaggedBids,
  listStepsAfterDelivery,
  listStepsBeforeDelivery,
  needsWithOffers,
  unseenRevisions,
} from '../../services/api/todo';
import { SHOW_MORE_FACTOR, COLLAPSED_TASK_COUNT } from './taskLimits';
import { createBidTask, createOffersTask, createRevisionTask, createStepTasks } from './tasks';
import { createTaskSearch, useTaskList } from './useTaskList';

/** The most urgent tasks of the signed-in user. Without `isEnabled` it reads and returns none. */
export function useTasks({ isEnabled = true } = {}) {
  const { id, role, hasProviderProfile } = useMe();
  const format = useFormat();
  const bids = isEnabled && hasProviderProfile;
  const organizes = isEnabled && isOrganizer(role);
  const [shownCount, setShownCount] = useState(COLLAPSED_TASK_COUNT);

  let search = createTaskSearch(shownCount);
  search = useTaskList(search, {
    source: organizes && listStepsBeforeDelivery(id, 'organizer'),
    mostUrgentKind: 'payDeposit',
    createTasks: engagement => createStepTasks(engagement, 'organizer', format),
  });
  search = useTaskList(search, {
    source: bids && listStepsBeforeDelivery(id, 'provider'),
    mostUrgentKind: 'confirmBooking',
    createTasks: engagement => createStepTasks(engagement, 'provider', format),
  });
  search = useTaskList(search, {
    source: organizes && listStepsAfterDelivery(id, 'organizer'),
    mostUrgentKind: 'confirmComplete',
    createTasks: engagement => createStepTasks(engagement, 'organizer', format),
  });
  search = useTaskList(search, {
    source: bids && counteredBids(id),
    mostUrgentKind: 'answerBid',
    createTasks: bid => createBidTask(bid, format),
  });
  search = useTaskList(search, {
    source: bids && flaggedBids(id),
    mostUrgentKind: 'answerBid',
    createTasks: bid => createBidTask(bid, format),
  });
  search = useTaskList(search, {
    source: organizes && unseenRevisions(id),
    mostUrgentKind: 'reviewRevision',
    createTasks: bid => createRevisionTask(bid, format),
  });
  // A revision's task already links to the offers of its need.
  const linkedPaths = search.tasks.map(({ path }) => path);
  search = useTaskList(search, {
    source: organizes && needsWithOffers(id),
    mostUrgentKind: 'reviewOffers',
    createTasks: need => [createOffersTask(need)].filter(({ path }) => !linkedPaths.includes(path)),
  });
  search = useTaskList(search, {
    source: bids && listStepsAfterDelivery(id, 'provider'),
    mostUrgentKind: 'review',
    createTasks: engagement => createStepTasks(engagement, 'provider', format),
  });

  const { tasks, refusal } = search;
  const hasHiddenTasks = tasks.length > shownCount;
  const isExpanded = Math.min(shownCount, tasks.length) > COLLAPSED_TASK_COUNT;
  return {
    tasks: tasks.slice(0, shownCount),
    showMore: hasHiddenTasks || refusal ? () => setShownCount(shownCount * SHOW_MORE_FACTOR) : null,
    /** Why `showMore` is disabled: more tasks may exist, but none is on the device. */
    showMoreRefusal: hasHiddenTasks ? null : refusal,
    showFewer: isExpanded ? () => setShownCount(COLLAPSED_TASK_COUNT) : null,
  };
}
