import { isEqual } from 'es-toolkit';

const compareRows = (a, b) => a.rank - b.rank || a.id - b.id;

/**
 * An in-memory `ListSource` of `{ id, rank }` rows, sorted by rank and then id. Like the Firestore
 * SDK, it calls each listener in a timer of its own. A new listener waits for `answerListeners`.
 */
export class FakeList {
  key = 'list';
  /** The rows in the first answers of all listeners. */
  readCount = 0;
  listeners = new Set();
  #entries = new Map();

  constructor(rows) {
    rows.forEach(row => this.setRow(row));
  }

  get rows() {
    return this.#queryRange({}).map(({ row }) => row);
  }

  first = count => ({ key: `${this.key}:${count}` });

  createRangeWatcher = () => (range, onData, onError) => {
    const listener = { range, onData, onError };
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setRow(row) {
    this.#entries.set(row.id, { row });
    this.#notifyListeners();
  }

  deleteRow(id) {
    this.#entries.delete(id);
    this.#notifyListeners();
  }

  /** Sends each new listener its first answer, and returns how many there were. */
  answerListeners() {
    const newListeners = [...this.listeners].filter(({ entries }) => !entries);
    for (const listener of newListeners) {
      this.#sendEntries(listener);
      this.readCount += listener.entries.length;
    }
    return newListeners.length;
  }

  #notifyListeners() {
    for (const listener of this.listeners) if (listener.entries) this.#sendEntries(listener);
  }

  #sendEntries(listener) {
    const entries = this.#queryRange(listener.range);
    if (isEqual(entries, listener.entries)) return;
    listener.entries = entries;
    setTimeout(() => this.listeners.has(listener) && listener.onData(entries));
  }

  #queryRange({ startAfter, endAt, limit }) {
    return [...this.#entries.values()]
      .filter(({ row }) => !startAfter || compareRows(row, startAfter.row) > 0)
      .filter(({ row }) => !endAt || compareRows(row, endAt.row) <= 0)
      .sort((a, b) => compareRows(a.row, b.row))
      .slice(0, limit);
  }
}
