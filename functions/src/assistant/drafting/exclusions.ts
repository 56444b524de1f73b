import { dropRightWhile, takeRightWhile, takeWhile } from 'es-toolkit';
import type { TermMatch } from '../text';
import * as cues from './exclusionCues';

const MAX_CUE_LENGTH = 70;

/** A mention of a service with the text around it. */
interface MentionContext<Value> {
  value: Value;
  name: string;
  textBefore: string;
  textAfter: string;
  /** The text between this mention and the previous one, and between it and the next. */
  separatorBefore: string;
  separatorAfter: string;
}

/**
 * Returns the values of the `mentions` that normalized `text` rules out. A cue applies to the
 * adjacent mention and to the rest of its list: "no DJ or band", "the venue and food are sorted".
 */
export function findExcludedValues<Value>(text: string, mentions: TermMatch<Value>[]): Value[] {
  const contexts = mentions.map(({ value, start, end }, index) => ({
    value,
    name: text.slice(start, end),
    textBefore: text.slice(Math.max(0, start - MAX_CUE_LENGTH), start),
    textAfter: text.slice(end),
    separatorBefore: text.slice(mentions[index - 1]?.end, start),
    separatorAfter: text.slice(end, mentions[index + 1]?.start),
  }));
  return contexts
    .flatMap((mention, index) =>
      applyCues(mention, contexts.slice(0, index), contexts.slice(index + 1)),
    )
    .map(({ value }) => value);
}

/** Returns the mentions that the cues next to `mention` exclude. */
function applyCues<Value>(
  mention: MentionContext<Value>,
  preceding: MentionContext<Value>[],
  following: MentionContext<Value>[],
): MentionContext<Value>[] {
  const { name, textBefore, textAfter, separatorBefore } = mention;
  if (cues.MISSING_PREFIX.test(textBefore) || cues.MISSING_SUFFIX.test(textAfter)) return [];
  if (cues.EXCLUSION_PREFIX.test(textBefore)) return [mention, ...takeListTail(following)];
  if (cues.BARE_NEGATION_PREFIX.test(textBefore))
    return [mention, ...takeNegatedListTail(following)];
  if (cues.REQUEST_PREFIX.test(textBefore)) return [];
  if (cues.EXCLUSION_SUFFIX.test(textAfter))
    return cues.COMMA_SEPARATOR.test(separatorBefore)
      ? [mention]
      : [...takeListHead(preceding), mention];
  return cues.VERB_SUBJECT_PREFIX.test(textBefore) && cues.SERVICE_VERB.test(name) ? [mention] : [];
}

const takeListHead = <Value>(preceding: MentionContext<Value>[]) =>
  takeRightWhile(
    preceding,
    ({ separatorAfter, textBefore }) =>
      cues.LIST_SEPARATOR.test(separatorAfter) && !cues.REQUEST_PREFIX.test(textBefore),
  );

function takeListTail<Value>(following: MentionContext<Value>[]): MentionContext<Value>[] {
  const items = takeWhile(
    following,
    ({ separatorBefore, textAfter }) =>
      cues.LIST_SEPARATOR.test(separatorBefore) && !cues.REQUEST_SUFFIX.test(textAfter),
  );
  const endsSentence = /^(?:$|[.;!])/.test(items.at(-1)?.textAfter ?? '');
  if (endsSentence) return items;
  // Within a sentence, a comma after the last conjunction starts a new clause.
  return dropRightWhile(items, ({ separatorBefore }) => cues.COMMA_SEPARATOR.test(separatorBefore));
}

/** "No DJ or band" excludes both, but "no DJ and a band" requests the band. */
const takeNegatedListTail = <Value>(following: MentionContext<Value>[]) =>
  dropRightWhile(
    takeListTail(following),
    ({ separatorBefore }) => !cues.NEGATED_LIST_SEPARATOR.test(separatorBefore),
  );
