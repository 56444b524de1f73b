import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// The index is a folder of flat arrays, so that opening it parses nothing.

/** Strings by number, each decoded only when it is asked for. */
export interface Texts {
  length: number;
  at(index: number): string;
  /** Compares the text at `index` with `other` by UTF-8 bytes: negative if it sorts first. */
  compare(index: number, other: Uint8Array): number;
}

export class Columns {
  constructor(private readonly folder: string) {}

  read(name: string): ArrayBuffer {
    const bytes = readFileSync(path.join(this.folder, name));
    // Node reads a small file into a buffer that it shares.
    return (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer;
  }

  write(name: string, values: NodeJS.ArrayBufferView | string): void {
    writeFileSync(path.join(this.folder, name), values);
  }

  readTexts(name: string): Texts {
    const bytes = Buffer.from(this.read(name));
    const ends = new Uint32Array(this.read(`${name}.ends`));
    const getStart = (index: number) => (index === 0 ? 0 : ends[index - 1]!);
    return {
      length: ends.length,
      at: index => bytes.toString('utf8', getStart(index), ends[index]),
      // On texts this short, a loop is faster than a native call to `bytes.compare`.
      compare(index, other) {
        const start = getStart(index);
        const length = ends[index]! - start;
        for (let offset = 0; offset < length && offset < other.length; offset++) {
          const difference = bytes[start + offset]! - other[offset]!;
          if (difference !== 0) return difference;
        }
        return length - other.length;
      },
    };
  }

  writeTexts(name: string, texts: string[]): void {
    let end = 0;
    const ends = Uint32Array.from(texts, text => (end += Buffer.byteLength(text)));
    this.write(name, texts.join(''));
    this.write(`${name}.ends`, ends);
  }
}
