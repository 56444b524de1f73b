import type { ActionName, InputOf, ResultOf } from '../../../domain/actions';
import type { User } from '../../../domain/model/people';
import type { JobHandlers } from '../jobs/kinds';
import type { Backend } from './backend';
import type { Commit } from './commit';
import type { DocumentReader } from './documentReader';

/** What the caller's sign-in token says. */
export interface Identity {
  uid: string;
  email: string;
  /** When the password was last entered. */
  signedInAt: number;
}

/** A commit on behalf of a caller whose account, role and rate have been checked. */
export type CallerCommit = Commit & { readonly user: User; readonly identity: Identity };

/** A call that does more than one transaction can hold, such as asking the gateway. */
export interface StagedCall {
  backend: Backend;
  user: User;
  /** Reads outside any transaction. It holds the action's prefetched documents. */
  documents: DocumentReader;
  /** A transaction that checks the caller again and counts towards the action's rate. */
  transact<Result>(work: (commit: CallerCommit) => Promise<Result>): Promise<Result>;
}

/**
 * Most handlers are one transaction, and a repeated request gets its stored result.
 * A `staged` one has to be safe to repeat by itself. So does a `twoPhase` one: a transaction that
 * returns the work to do once it has committed. `preload` runs while the caller's account is being
 * checked, so it may only read, and only a bounded number of documents; it returns the work to do
 * once the check has passed. `newcomer` runs before the account exists.
 */
export type Handler<Name extends ActionName> =
  | ((commit: CallerCommit, input: InputOf<Name>) => Promise<ResultOf<Name>>)
  | { staged(call: StagedCall, input: InputOf<Name>): Promise<ResultOf<Name>> }
  | {
      twoPhase(
        commit: CallerCommit,
        input: InputOf<Name>,
        backend: Backend,
      ): Promise<() => Promise<ResultOf<Name>>>;
    }
  | {
      preload(
        backend: Backend,
        userId: string,
        input: InputOf<Name>,
      ): Promise<(call: StagedCall) => Promise<ResultOf<Name>>>;
    }
  | { newcomer(commit: Commit, identity: Identity, input: InputOf<Name>): Promise<ResultOf<Name>> };

export type Handlers = { [Name in ActionName]: Handler<Name> };

/** What one folder adds to the server. */
export interface Area {
  actions: Partial<Handlers>;
  jobs: Partial<JobHandlers>;
}
