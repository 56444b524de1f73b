import type { PaymentKind } from '../../../domain/model/payments';
import type { Backend } from '../core/backend';

/**
 * Work that follows a commit. A job names its subject and reads the present state itself, so it
 * can run late, twice or after dying half-way.
 */
export interface JobPayloads {
  /** Brings a need's matches and bids in line with the need. */
  syncNeed: { needId: string };
  /** Brings a provider's matches in line with their profile and blocks. */
  matchProvider: { providerId: string };
  /** Tells interested seekers of a changed or withdrawn listing. */
  syncInterests: { eventId: string };
  /** Copies an event's title to its threads. */
  retitleThreads: { eventId: string };
  /** Copies a person's name, picture and reputation to every row that shows them. */
  refreshPerson: { userId: string };
  /** Copies only a rating, counts and the phone mark, which far fewer rows show. */
  refreshReputation: { userId: string };
  /** Deletes stored pictures, which are too large to delete in one commit. */
  erasePictures: { urls: string[] };
  /** Winds up the work of a deleted or suspended account. */
  closeAccount: { userId: string };
  /** Runs at an event's start and at its end. */
  tickEvent: { eventId: string };
  autoComplete: { engagementId: string };
  revealReviews: { engagementId: string };
  remindToPay: { engagementId: string; kind: PaymentKind };
  reconcilePayment: { paymentId: string };
  /** Refunds whatever an engagement should no longer hold. */
  returnMoney: { engagementId: string };
  mailReceipt: { paymentId: string };
  mailCancellation: { engagementId: string };
}

export type JobKind = keyof JobPayloads;

/** `jobs/{id}` */
export interface Job<Kind extends JobKind = JobKind> {
  kind: Kind;
  payload: JobPayloads[Kind];
  runAt: number;
  /** Left to the schedule. Any other job is run by the trigger at once. */
  timed: boolean;
  attempts: number;
}

export type JobHandler<Kind extends JobKind> = (
  backend: Backend,
  payload: JobPayloads[Kind],
) => Promise<void>;
export type JobHandlers = { [Kind in JobKind]: JobHandler<Kind> };
