const SEPARATOR = /[,;\n，；、]/;
/** Starts a hashtag. "C#" and "#1" are words. */
const HASH = /(?:^|\s)#+(?=[^\d#])/;

/** Splits tags as people list them, dropping blanks and repeats. The first spelling stays. */
export function cleanTags(typed: string[]): string[] {
  const tags = new Map<string, string>();
  for (const part of typed.flatMap(line => line.split(SEPARATOR))) {
    for (const word of part.split(HASH)) {
      const tag = word.normalize('NFC').trim().replace(/\s+/g, ' ');
      if (tag && !tags.has(tag.toLowerCase())) tags.set(tag.toLowerCase(), tag);
    }
  }
  return [...tags.values()];
}
