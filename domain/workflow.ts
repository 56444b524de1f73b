import {
  partyId,
  SIDES,
  type Actor,
  type Engagement,
  type EngagementStatus,
  type EngagementStepKind,
  type Side,
} from './model/engagements';
import { DAY, HOUR } from './time';

export const AUTO_COMPLETE_AFTER = 7 * DAY;
export const REVIEWS_HIDDEN_FOR = 14 * DAY;
export const LATE_REFUND_HOLD = 48 * HOUR;

export const UNDELIVERED: EngagementStatus[] = ['accepted', 'deposit_paid', 'confirmed'];

export type WorkflowRefusal =
  'wrong_side' | 'wrong_step' | 'awaiting_reconfirmation' | 'not_started' | 'problem_open';

type Condition = (engagement: Engagement, actor: Actor, now: number) => boolean;

export interface WorkflowRow {
  by: Actor[];
  from: EngagementStatus[];
  /** Left out when the status stays as it is. */
  to?: EngagementStatus;
  /** What the timeline and the other side's notification call it. */
  records: EngagementStepKind;
  /** The move does not exist unless this holds. */
  when?: Condition;
  /** The move exists but has to wait while one of these holds. */
  waitsFor?: (keyof typeof HOLDS)[];
  /** A way out rather than the next step, so nobody is waiting for it. */
  optional?: true;
}

export const stepTime = (engagement: Engagement, status: EngagementStatus) =>
  engagement.steps.find(step => step.status === status)?.at;

/** When a delivery completes by itself. Never, before it is made. */
export const autoCompletesAt = (engagement: Engagement) =>
  (stepTime(engagement, 'delivered') ?? Infinity) + AUTO_COMPLETE_AFTER;

/** When a review shows even without the other side's. Never, before completion. */
export const reviewsShowAt = (engagement: Engagement) =>
  (stepTime(engagement, 'completed') ?? Infinity) + REVIEWS_HIDDEN_FOR;

export const hasOpenProblem = ({ problem }: Engagement) =>
  problem !== null && problem.ending === null;
const awaitsReconfirmation = (engagement: Engagement) => engagement.reconfirmFrom !== null;

const HOLDS = {
  awaiting_reconfirmation: awaitsReconfirmation,
  not_started: (engagement, _, now) => now < engagement.event.startAt,
  problem_open: hasOpenProblem,
} satisfies Partial<Record<WorkflowRefusal, Condition>>;

const canReport: Condition = ({ status, problem, refundHeldUntil }, actor, now) =>
  (problem === null || (problem.ending?.how === 'withdrawn' && problem.by !== actor)) &&
  (status === 'delivered' || (actor === 'provider' && now < (refundHeldUntil ?? 0)));

const ROWS = {
  reconfirm: {
    by: ['provider'],
    from: UNDELIVERED,
    records: 'reconfirmed',
    when: awaitsReconfirmation,
  },
  payDeposit: {
    by: ['organizer'],
    from: ['accepted'],
    to: 'deposit_paid',
    records: 'deposit_paid',
    waitsFor: ['awaiting_reconfirmation'],
  },
  confirmBooking: {
    by: ['provider'],
    from: ['deposit_paid'],
    to: 'confirmed',
    records: 'confirmed',
    waitsFor: ['awaiting_reconfirmation'],
  },
  markDelivered: {
    by: ['provider'],
    from: ['confirmed'],
    to: 'delivered',
    records: 'delivered',
    waitsFor: ['awaiting_reconfirmation', 'not_started'],
  },
  confirmComplete: {
    by: ['organizer'],
    from: ['delivered'],
    to: 'completed',
    records: 'completed',
    waitsFor: ['problem_open'],
  },
  autoComplete: {
    by: ['system'],
    from: ['delivered'],
    to: 'completed',
    records: 'completed',
    when: (engagement, _, now) => now >= autoCompletesAt(engagement),
    waitsFor: ['problem_open'],
  },
  payBalance: {
    by: ['organizer'],
    from: ['delivered', 'completed'],
    records: 'balance_paid',
    when: engagement => !engagement.balancePaid,
    waitsFor: ['problem_open'],
  },
  review: {
    by: ['organizer', 'provider'],
    from: ['completed'],
    records: 'reviewed',
    when: ({ reviewedBy, organizer, provider }, actor) =>
      !reviewedBy.some(side => side === actor) && !organizer.deleted && !provider.deleted,
  },
  cancel: {
    by: ['organizer', 'provider', 'system'],
    from: UNDELIVERED,
    to: 'cancelled',
    records: 'cancelled',
    optional: true,
  },
  reportProblem: {
    by: ['organizer', 'provider'],
    from: ['delivered', 'cancelled'],
    records: 'problem_reported',
    when: canReport,
    optional: true,
  },
  withdrawProblem: {
    by: ['organizer', 'provider'],
    from: ['delivered', 'cancelled'],
    records: 'problem_ended',
    when: (engagement, actor) => hasOpenProblem(engagement) && engagement.problem?.by === actor,
    optional: true,
  },
  concedeProblem: {
    by: ['organizer', 'provider'],
    from: ['delivered', 'cancelled'],
    records: 'problem_ended',
    when: (engagement, actor) => hasOpenProblem(engagement) && engagement.problem?.by !== actor,
    optional: true,
  },
  decideProblem: {
    by: ['system'],
    from: ['delivered', 'cancelled'],
    records: 'problem_ended',
    when: hasOpenProblem,
  },
  undoDelivery: {
    by: ['system'],
    from: ['delivered'],
    to: 'cancelled',
    records: 'cancelled',
    when: ({ problem }) => problem?.ending?.refunded === true,
  },
} satisfies Record<string, WorkflowRow>;

export type Move = keyof typeof ROWS;

/** The moves that one side can be waiting for the other to make. */
export type OwedMove = {
  [Name in Move]: (typeof ROWS)[Name] extends { optional: true } | { by: 'system'[] }
    ? never
    : Name;
}[Move];

/**
 * Everything that can be done to an engagement, most pressing first. The server's checks and the
 * app's buttons both come from these rows.
 */
export const WORKFLOW: Record<Move, WorkflowRow> = ROWS;

/** Why a move cannot be made now, or null when it can. */
export function refusalOfMove(
  engagement: Engagement,
  move: Move,
  actor: Actor,
  now: number,
): WorkflowRefusal | null {
  const { by, from, when, waitsFor = [] } = WORKFLOW[move];
  if (!by.includes(actor)) return 'wrong_side';
  if (!from.includes(engagement.status) || when?.(engagement, actor, now) === false)
    return 'wrong_step';
  return waitsFor.find(hold => HOLDS[hold](engagement, actor, now)) ?? null;
}

export interface OfferedMove<Name extends Move = Move> {
  move: Name;
  /** Why the button is disabled for now. */
  heldBy: keyof typeof HOLDS | null;
}

const MOVE_NAMES = Object.keys(WORKFLOW) as Move[];

export function movesFor(engagement: Engagement, side: Side, now: number): OfferedMove[] {
  const moves: OfferedMove[] = [];
  for (const move of MOVE_NAMES) {
    const heldBy = refusalOfMove(engagement, move, side, now);
    if (heldBy !== 'wrong_side' && heldBy !== 'wrong_step') moves.push({ move, heldBy });
  }
  return moves;
}

/** The one action that fits this side now. */
export const nextMove = (engagement: Engagement, side: Side, now: number) =>
  movesFor(engagement, side, now).find(
    (offered): offered is OfferedMove<OwedMove> => !WORKFLOW[offered.move].optional,
  ) ?? null;

/** Ids of the parties who owe a step. A review stops being owed once reviews are revealed. */
export function waitingOn(engagement: Engagement, now: number): string[] {
  const owes = (side: Side) => {
    const next = nextMove(engagement, side, now);
    return next?.heldBy === null && (next.move !== 'review' || now < reviewsShowAt(engagement));
  };
  return SIDES.filter(owes).map(side => partyId(engagement, side));
}

/** Whether cancelling now holds the refund, so that the provider can report a problem. */
export const isLateCancellation = (engagement: Engagement, by: Actor, now: number) =>
  by === 'organizer' &&
  engagement.status === 'confirmed' &&
  now >= (engagement.reconfirmFrom ?? engagement.event).startAt;

/**
 * Whether the organizer is refunded when one side gives way on an open problem. Withdrawing lets
 * things go on as they were, and conceding hands the money to the reporter.
 */
export const refundFollows = ({ status, problem }: Engagement, givingWay: Side) =>
  problem?.by === givingWay ? status === 'cancelled' : givingWay === 'provider';

/** What becomes of the money paid on an engagement. */
export function fateOfMoney(engagement: Engagement, now: number): 'stays' | 'held' | 'returns' {
  const { status, problem, refundHeldUntil } = engagement;
  if (status !== 'cancelled') return 'stays';
  if (problem) return problem.ending ? (problem.ending.refunded ? 'returns' : 'stays') : 'held';
  return now < (refundHeldUntil ?? 0) ? 'held' : 'returns';
}
