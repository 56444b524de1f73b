import { countBy, sumBy, uniq } from 'es-toolkit';
import { splitTerms } from '../text';
import type { Concept, ParsedQuestion } from './parseQuestion';
import { searchTopics } from './searchTopics';
import { TOPICS } from './topics';
import type { Topic } from './topics/topic';

interface RankedTopic {
  topic: Topic;
  score: number;
}

export interface RankedQuestion extends ParsedQuestion {
  rankedTopics: RankedTopic[];
}

const TOPIC_PATTERNS = TOPICS.map(topic => ({
  topic,
  patterns: splitTerms(topic.patterns).map(pattern => pattern.split(' ') as Concept[]),
}));

const TOPIC_COUNTS = countBy(
  TOPIC_PATTERNS.flatMap(({ patterns }) => uniq(patterns.flat())),
  concept => concept,
);

/** Inverse document frequency: a concept that few topics use says more about the question. */
const getWeight = (concept: Concept) => Math.log(TOPICS.length / TOPIC_COUNTS[concept]);

/** Concepts that are as common outside the app: "book a flight", "find my keys". */
const GENERIC_CONCEPTS = new Set(
  splitTerms(`accept, add, address, browse, bunting, cap, card, change, city, compare, complete,
    create, date, decline, event, fee, gig, hire, match, money, move, need, phone, price, status,
    want, where, win`),
);

/** The score of the best full-text match. It decides between topics with similar patterns. */
const TEXT_SCORE_WEIGHT = 0.8;
/** A topic with no matching pattern needs this many of the content words, and this fraction. */
const MIN_MATCHED_STEMS = 2;
const MIN_STEM_COVERAGE = 0.66;

/** Returns the topics that match `question`, in descending order of score. */
export function rankTopics(question: ParsedQuestion): RankedTopic[] {
  const { concepts, contentStems, unknownWordCount } = question;
  const textMatches = searchTopics(question);
  const specificConceptCount = [...concepts].filter(
    concept => !GENERIC_CONCEPTS.has(concept),
  ).length;
  const minStemCount = Math.max(MIN_MATCHED_STEMS, contentStems.length * MIN_STEM_COVERAGE);

  return TOPIC_PATTERNS.flatMap(({ topic, patterns }) => {
    const matched = uniq(
      patterns.filter(pattern => pattern.every(concept => concepts.has(concept))).flat(),
    );
    const { relevance = 0, matchedStemCount = 0 } = textMatches.get(topic.id) ?? {};
    // Unknown words suggest an unrelated subject, so the recognized concepts must outnumber them.
    const matchesPattern =
      matched.length > 0 && matched.length + specificConceptCount > unknownWordCount;
    if (!matchesPattern && matchedStemCount < minStemCount) return [];
    return [{ topic, score: sumBy(matched, getWeight) + TEXT_SCORE_WEIGHT * relevance }];
  }).sort((a, b) => b.score - a.score);
}
