import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  PartialWithFieldValue,
  Precondition,
} from 'firebase-admin/firestore';
import { isConflict } from './commit';
import { DocumentReader } from './documentReader';
import type { StagedCall } from './handlers';

/** The writes of a batch or a transaction that carry a precondition. */
interface ConditionalWriter {
  create<Doc>(ref: DocumentReference<Doc>, data: NoInfer<Doc>): void;
  update<Doc>(ref: DocumentReference<Doc>, fields: DocumentData, precondition: Precondition): void;
}

/** Updates a document, and fails the commit if it has changed since `snapshot` was read. */
export function updateIfUnchanged<Doc>(
  writer: ConditionalWriter,
  snapshot: DocumentSnapshot<Doc>,
  fields: NoInfer<PartialWithFieldValue<Doc>>,
): void {
  writer.update(snapshot.ref, fields as DocumentData, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Runs `work` on the documents that `call` has already read, and commits in one round trip where a
 * transaction takes two. `work` must write each document that it reads, with `writer.create` or
 * `updateIfUnchanged`. If one has changed, `work` runs again in a transaction.
 */
export async function commitOptimistically(
  call: StagedCall,
  work: (documents: DocumentReader, writer: ConditionalWriter) => Promise<void>,
): Promise<void> {
  const { firestore } = call.backend.db;
  const batch = firestore.batch();
  await work(call.documents, batch);
  try {
    await batch.commit();
  } catch (error) {
    if (!isConflict(error)) throw error;
    await firestore.runTransaction(transaction =>
      work(new DocumentReader(transaction), transaction),
    );
  }
}
