import { isEqual, pickBy } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentReference,
  type PartialWithFieldValue,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Backend } from './backend';
import type { Database } from './database';
import { DocumentReader } from './documentReader';

/** Somewhere to put new documents: a commit, or a batch of a fan-out. */
export interface Writer {
  readonly db: Database;
  readonly now: number;
  set<Doc>(ref: DocumentReference<Doc>, data: Doc): void;
}

/** One transaction. Writes wait until the work is done, so reads and writes can come in any order. */
export class Commit extends DocumentReader implements Writer {
  private readonly writes: (() => void)[] = [];
  private readonly finishers: (() => Promise<void>)[] = [];

  constructor(
    readonly db: Database,
    readonly now: number,
    private readonly transaction: Transaction,
  ) {
    super(transaction);
  }

  async query<Doc>(query: Query<Doc>): Promise<Doc[]> {
    return (await this.transaction.get(query)).docs.map(snapshot => snapshot.data());
  }

  set<Doc>(ref: DocumentReference<Doc>, data: NoInfer<Doc>): void {
    this.writes.push(() => this.transaction.set(ref, data));
  }

  update<Doc>(ref: DocumentReference<Doc>, fields: NoInfer<PartialWithFieldValue<Doc>>): void {
    this.writes.push(() => this.transaction.update(ref as DocumentReference, fields as object));
  }

  /** Writes the fields of `after` that differ from `before`, or all of them for a new document. */
  writeChanges<Doc extends object>(
    ref: DocumentReference<Doc>,
    before: Doc | undefined,
    after: Doc,
  ): void {
    if (!before) return this.set(ref, after);
    const changedFields = pickBy(
      after,
      (value, field) => !isEqual(value, before[field as keyof Doc]),
    );
    this.update(ref, changedFields as PartialWithFieldValue<Doc>);
  }

  /** Merges `fields` into a document, nested maps included, and creates the document if it is missing. */
  merge<Doc>(ref: DocumentReference<Doc>, fields: NoInfer<PartialWithFieldValue<Doc>>): void {
    this.writes.push(() => this.transaction.set(ref, fields, { merge: true }));
  }

  delete<Doc>(ref: DocumentReference<Doc>): void {
    this.writes.push(() => this.transaction.delete(ref));
  }

  /** Runs after the work and before the writes are sent. It may read and add writes. */
  beforeSave(finish: () => Promise<void>): void {
    this.finishers.push(finish);
  }

  async save(): Promise<void> {
    for (const finish of this.finishers) await finish();
    this.writes.forEach(write => write());
  }
}

/** Runs `work` in a transaction. Firestore may run it again, so it must call nothing outside. */
export function transact<Result>(
  { db, clock }: Backend,
  work: (commit: Commit) => Promise<Result>,
): Promise<Result> {
  return db.firestore.runTransaction(async transaction => {
    const commit = new Commit(db, clock(), transaction);
    const result = await work(commit);
    await commit.save();
    return result;
  });
}

export const statusOf = (error: unknown) => (error as { code?: GrpcStatus } | null)?.code;

/** Whether a write failed only because another one came first. */
export function isConflict(error: unknown): boolean {
  const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;
  return [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].some(
    status => status === statusOf(error),
  );
}
