import type { OwedMove } from '../../../domain/workflow';

export type TaskKind = OwedMove | 'answerBid' | 'reviewRevision' | 'reviewOffers';

export interface RankedTask {
  kind: TaskKind;
  eventStartAt: number;
}

/** Lower is more urgent. The engagement queries in `services/api/todo` return rows in this order. */
const PRIORITIES: Record<TaskKind, number> = {
  reconfirm: 0,
  payDeposit: 0,
  confirmBooking: 0,
  markDelivered: 0,
  confirmComplete: 1,
  payBalance: 2,
  answerBid: 3,
  reviewRevision: 4,
  reviewOffers: 5,
  review: 6,
};

export const isMoreUrgent = (kind: TaskKind, otherKind: TaskKind) =>
  PRIORITIES[kind] < PRIORITIES[otherKind];

/** Returns `tasks` by priority, and those of equal priority by event start. */
export function sortTasks<Task extends RankedTask>(tasks: Task[]): Task[] {
  return [...tasks].sort(
    (a, b) => PRIORITIES[a.kind] - PRIORITIES[b.kind] || a.eventStartAt - b.eventStartAt,
  );
}
