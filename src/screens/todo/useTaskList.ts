import { useState } from 'react';
import { useLive } from '../../hooks/useLive';
import type { ListSource } from '../../services/api/sources';
import { isMoreUrgent, sortTasks, type TaskKind } from './sortTasks';
import type { Task } from './tasks';

interface TaskList<Row> {
  /** False if the account cannot have such tasks. */
  source: ListSource<Row> | false;
  mostUrgentKind: TaskKind;
  createTasks(row: Row): Task | Task[];
}

/** The state of a search for the `shownCount` most urgent tasks, after some of the lists. */
export interface TaskSearch {
  shownCount: number;
  /** Most urgent first. */
  tasks: Task[];
  /** The `mostUrgentKind` of each list that is still loading. */
  loadingKinds: TaskKind[];
}

/** Whether a task of `kind` could be shown, or decide whether there are more. */
function needsKind({ shownCount, tasks, loadingKinds }: TaskSearch, kind: TaskKind): boolean {
  if (loadingKinds.some(loadingKind => isMoreUrgent(loadingKind, kind))) return false;
  const moreUrgentCount = tasks.filter(task => isMoreUrgent(task.kind, kind)).length;
  return moreUrgentCount < shownCount || tasks.length === shownCount;
}

/**
 * Returns `search` with the tasks of one more list, which is read only if the search needs it, and
 * then to one row more than can show. Call it on the lists in order of urgency.
 */
export function useTaskList<Row>(search: TaskSearch, list: TaskList<Row>): TaskSearch {
  const { shownCount, tasks, loadingKinds } = search;
  const source = needsKind(search, list.mostUrgentKind) && list.source;
  const { data, refusal } = useLive(source ? source.first(shownCount + 1) : null);
  // The previous rows stay while those of a new `shownCount` load.
  const [previousRows, setPreviousRows] = useState(data);
  const rows = source ? (data ?? previousRows) : undefined;
  if (rows !== previousRows) setPreviousRows(rows);

  const isLoading = source && !rows && !refusal;
  const newTasks = (rows ?? [])
    .flatMap(list.createTasks)
    .filter(({ id }) => !tasks.some(task => task.id === id));
  return {
    shownCount,
    tasks: sortTasks([...tasks, ...newTasks]),
    loadingKinds: isLoading ? [...loadingKinds, list.mostUrgentKind] : loadingKinds,
  };
}
