import type { Columns, Texts } from './columns';

/** How a key relates to its owner: the usual name, another name, or a code or part of a name. */
export const NameKind = { main: 0, other: 1, fragment: 2 } as const;
export type NameKind = (typeof NameKind)[keyof typeof NameKind];

export interface Name {
  key: string;
  kind: NameKind;
}

/** How what was typed relates to a key. */
export const FITS = ['exact', 'prefix', 'typo'] as const;
export type Fit = (typeof FITS)[number];
type Visit = (owner: number, kind: NameKind, fit: Fit) => void;

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST_WITH_TYPO = 4;
const LAST_CHARACTER = '\u{10ffff}';

/** Names sorted by their UTF-8 bytes, each pointing at the town or area that bears it. */
export class NameTable {
  private readonly keys: Texts;
  private readonly owners: Uint32Array;
  private readonly kinds: Uint8Array;

  constructor(columns: Columns, table: string) {
    this.keys = columns.readTexts(table);
    this.owners = new Uint32Array(columns.read(`${table}.owners`));
    this.kinds = new Uint8Array(columns.read(`${table}.kinds`));
  }

  static write(columns: Columns, table: string, namesByOwner: Name[][]): void {
    const rows = namesByOwner
      .flatMap((names, owner) =>
        names.map(({ key, kind }) => ({ key, kind, owner, bytes: Buffer.from(key) })),
      )
      .sort((a, b) => Buffer.compare(a.bytes, b.bytes));
    const keys = rows.map(({ key }) => key);
    const owners = Uint32Array.from(rows, ({ owner }) => owner);
    const kinds = Uint8Array.from(rows, ({ kind }) => kind);
    columns.writeTexts(table, keys);
    columns.write(`${table}.owners`, owners);
    columns.write(`${table}.kinds`, kinds);
  }

  find(key: string, fit: Fit, visit: Visit): void {
    if (fit === 'exact') this.visitKey(key, this.firstFrom(key), fit, visit);
    else if (fit === 'prefix') this.continuing(key, visit);
    else if (key.length >= SHORTEST_WITH_TYPO) this.oneTypoFrom(key, visit);
  }

  /** The names that begin with `key` and go on. */
  private continuing(key: string, visit: Visit): void {
    const end = this.firstFrom(key + LAST_CHARACTER);
    for (let row = this.firstFrom(`${key}\0`, 0, end); row < end; row++)
      visit(this.owners[row]!, this.kinds[row] as NameKind, 'prefix');
  }

  /** The names that differ from `key` by one missing, extra, wrong or swapped letter. */
  private oneTypoFrom(key: string, visit: Visit): void {
    let [low, high] = [0, this.keys.length];
    for (let at = 0; at <= key.length && low < high; at++) {
      const [head, letter, tail] = [key.slice(0, at), key.charAt(at), key.slice(at + 1)];
      const endings = new Set([tail, tail.charAt(0) + letter + tail.slice(1)]);
      for (const other of LETTERS) endings.add(other + tail).add(other + letter + tail);
      endings.delete(letter + tail);
      for (const ending of endings)
        this.visitKey(head + ending, this.firstFrom(head + ending, low, high), 'typo', visit);
      low = this.firstFrom(head + letter, low, high);
      high = this.firstFrom(head + letter + LAST_CHARACTER, low, high);
    }
  }

  private visitKey(key: string, first: number, fit: Fit, visit: Visit) {
    for (let row = first; row < this.keys.length && this.keys.at(row) === key; row++)
      visit(this.owners[row]!, this.kinds[row] as NameKind, fit);
  }

  /** The first row whose key does not sort before `key`. */
  private firstFrom(key: string, low = 0, high = this.keys.length): number {
    const keyBytes = Buffer.from(key);
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keys.compare(middle, keyBytes) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
