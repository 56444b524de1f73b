import { memoize } from 'es-toolkit';
import { WriteBatch } from 'firebase-admin/firestore';

const SUBCOLLECTIONS = ['needs', 'messages'];

const sortEntries = memoize(
  documents => Object.entries(documents).sort(([a], [b]) => (a < b ? -1 : 1)),
  { cache: new WeakMap() },
);

/** An immutable copy of a database: document data by collection id and document id. */
class State {
  constructor(readonly collections = {}) {}

  get(collectionId, documentId) {
    return this.collections[collectionId]?.[documentId];
  }

  /** The `[id, data]` pairs of a collection, sorted by id. */
  listEntries(collectionId) {
    const documents = this.collections[collectionId];
    return documents ? sortEntries(documents) : [];
  }

  /** The documents whose fields equal those of `filter`. An array in `filter` lists alternatives. */
  list(collectionId, filter = {}) {
    const conditions = Object.entries(filter).map(([field, values]) => [field, [values].flat()]);
    return this.listEntries(collectionId)
      .map(([, data]) => data)
      .filter(data => conditions.every(([field, values]) => values.includes(data[field])));
  }

  applySnapshots(snapshots) {
    const collections = { ...this.collections };
    for (const snapshot of snapshots) {
      const collectionId = snapshot.ref.parent.id;
      const documents = { ...collections[collectionId], [snapshot.id]: snapshot.data() };
      if (!snapshot.exists) delete documents[snapshot.id];
      if (Object.keys(documents).length > 0) collections[collectionId] = documents;
      else delete collections[collectionId];
    }
    return new State(collections);
  }
}

/** Reads every document of a database. */
export async function readState(firestore) {
  const queries = [
    ...(await firestore.listCollections()),
    ...SUBCOLLECTIONS.map(collectionId => firestore.collectionGroup(collectionId)),
  ];
  const results = await Promise.all(queries.map(query => query.get()));
  return new State().applySnapshots(results.flatMap(({ docs }) => docs));
}

const dirtyPathsByFirestore = new WeakMap();

// Transactions and single-document writes also go through these methods.
for (const method of ['create', 'set', 'update', 'delete']) {
  const write = WriteBatch.prototype[method];
  WriteBatch.prototype[method] = function (ref, ...args) {
    dirtyPathsByFirestore.get(ref.firestore)?.add(ref.path);
    return write.call(this, ref, ...args);
  };
}

/** Mirrors an initially empty database by reading only the documents that this process wrote. */
export class StateMirror {
  state = new State();
  dirtyPaths = new Set();

  constructor(readonly firestore) {
    dirtyPathsByFirestore.set(firestore, this.dirtyPaths);
  }

  async refreshState() {
    const refs = [...this.dirtyPaths].map(path => this.firestore.doc(path));
    this.dirtyPaths.clear();
    if (refs.length > 0)
      this.state = this.state.applySnapshots(await this.firestore.getAll(...refs));
    return this.state;
  }
}
