import DataLoader from 'dataloader';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { Refused } from '../../../domain/refusals';

/** Reads each document at most once. Reads that start in the same tick share one round trip. */
export class DocumentReader {
  private readonly loader: DataLoader<DocumentReference<unknown>, DocumentSnapshot, string>;

  constructor(source: Pick<Firestore, 'getAll'>) {
    this.loader = new DataLoader(refs => source.getAll(...(refs as DocumentReference[])), {
      cacheKeyFn: ref => ref.path,
    });
  }

  getSnapshot<Doc>(ref: DocumentReference<Doc>) {
    return this.loader.load(ref) as Promise<DocumentSnapshot<Doc>>;
  }

  async get<Doc>(ref: DocumentReference<Doc>): Promise<Doc | undefined> {
    return (await this.getSnapshot(ref)).data();
  }

  /** Reads a document that has to exist. */
  async find<Doc>(ref: DocumentReference<Doc>): Promise<Doc> {
    const found = await this.get(ref);
    if (!found) throw new Refused('not_found');
    return found;
  }

  getAll<Docs extends unknown[]>(
    ...refs: { [Index in keyof Docs]: DocumentReference<Docs[Index]> }
  ) {
    return Promise.all(refs.map(ref => this.get(ref))) as Promise<{
      [Index in keyof Docs]: Docs[Index] | undefined;
    }>;
  }

  /** Adds `refs` to the next round trip. A failure surfaces when one of them is read. */
  prefetch(...refs: DocumentReference<unknown>[]): void {
    void this.loader.loadMany(refs);
  }
}
