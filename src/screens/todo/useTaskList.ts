import type { Refusal } from '../../../domain/refusals';
import type { ListSource } from '../../services/api/sources';
import { isMoreUrgent, sortTasks, type TaskKind } from './sortTasks';
import { getQueryLimit } from './taskLimits';
import type { Task } from './tasks';
import { useTaskRows, type ListMode } from './useTaskRows';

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
  /** The `mostUrgentKind` of each list that has neither answered from the server nor failed. */
  loadingKinds: TaskKind[];
  /** Whether every list so far has answered from the server or is skipped. */
  fresh: boolean;
  /** Why some rows of a list are unavailable, if any are. */
  refusal: Refusal | null;
}

export const createTaskSearch = (shownCount: number): TaskSearch => ({
  shownCount,
  tasks: [],
  loadingKinds: [],
  fresh: true,
  refusal: null,
});

/** Whether a task of `kind` could be shown, or decide whether there are more. */
function needsKind({ shownCount, tasks }: TaskSearch, kind: TaskKind): boolean {
  const moreUrgentCount = tasks.filter(task => isMoreUrgent(task.kind, kind)).length;
  return moreUrgentCount < shownCount || tasks.length === shownCount;
}

/** Cached rows may be outdated, so they neither open a less urgent listener nor skip a list. */
function getListMode(search: TaskSearch, kind: TaskKind): ListMode {
  if (search.loadingKinds.some(loadingKind => isMoreUrgent(loadingKind, kind))) return 'cached';
  if (needsKind(search, kind)) return 'watched';
  return search.fresh ? 'skipped' : 'cached';
}

/**
 * Returns `search` with the tasks of one more list, which is read only if the search needs it, and
 * then to one row more than can show. Call it on the lists in order of urgency.
 */
export function useTaskList<Row>(search: TaskSearch, list: TaskList<Row>): TaskSearch {
  const { shownCount, tasks, loadingKinds } = search;
  const mode = getListMode(search, list.mostUrgentKind);
  const limit = getQueryLimit(shownCount);
  const { rows, fresh, isComplete, refusal } = useTaskRows(list.source, limit, mode);
  if (!list.source || mode === 'skipped') return search;

  const isLoading = !fresh && !refusal;
  const newTasks = rows
    .flatMap(list.createTasks)
    .filter(({ id }) => !tasks.some(task => task.id === id));
  return {
    shownCount,
    tasks: sortTasks([...tasks, ...newTasks]),
    loadingKinds: isLoading ? [...loadingKinds, list.mostUrgentKind] : loadingKinds,
    fresh: search.fresh && fresh,
    refusal: search.refusal ?? (isComplete ? null : refusal),
  };
}
