import { uniqBy } from 'es-toolkit';
import { NameKind, type Name } from '../../src/places/nameTable';
import { keyOf, wordsOf } from '../../src/places/words';

const SHORTEST_PART = 4;

/** "NSW" for New South Wales. A name of one word has none. */
export function initialsOf(name: string): string {
  const capitals = name.match(/(?<!\p{L})\p{Lu}/gu) ?? [];
  return capitals.length > 1 ? capitals.join('') : '';
}

/** The first words and the last words of a name: people say "Frankfurt" and "Vegas". */
function partsOf(name: string): string[] {
  const words = wordsOf(name);
  return words
    .flatMap((_, cut) => (cut === 0 ? [] : [keyOf(words.slice(0, cut)), keyOf(words.slice(cut))]))
    .filter(key => key.length >= SHORTEST_PART);
}

/** Every key that leads to one town or area, each under the best kind that it has. */
export function namesOf(spellings: { main: string[]; other: string[]; codes?: string[] }): Name[] {
  const keysOf = (names: string[]) => names.map(name => keyOf(wordsOf(name)));
  const as = (kind: NameKind, keys: string[]) => keys.filter(Boolean).map(key => ({ key, kind }));
  const { main, other, codes = [] } = spellings;
  const names = [
    ...as(NameKind.main, keysOf(main)),
    ...as(NameKind.other, keysOf(other)),
    ...as(NameKind.fragment, [...keysOf(codes), ...main.flatMap(partsOf)]),
  ];
  return uniqBy(names, ({ key }) => key);
}
