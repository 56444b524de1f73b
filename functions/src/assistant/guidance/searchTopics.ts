import { memoize } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { Language } from '../../../../domain/model/people';
import { getContentStems, type ParsedQuestion } from './parseQuestion';
import { TOPICS } from './topics';

interface TextMatch {
  /** The BM25 score relative to the best match, from 0 to 1. */
  relevance: number;
  matchedStemCount: number;
}

const getIndex = memoize((language: Language) => {
  const index = new MiniSearch({
    fields: ['question', 'answer'],
    tokenize: text => getContentStems(text, language),
    searchOptions: { tokenize: stems => stems.split(' '), boost: { question: 2 } },
  });
  index.addAll(TOPICS.map(topic => ({ id: topic.id, ...topic[language] })));
  return index;
});

/** Searches the full text of the topics, and returns the matches by topic id. */
export function searchTopics({ contentStems, language }: ParsedQuestion): Map<string, TextMatch> {
  const results = getIndex(language).search(contentStems.join(' '));
  return new Map(
    results.map(({ id, score, queryTerms }) => [
      id,
      { relevance: score / results[0]!.score, matchedStemCount: queryTerms.length },
    ]),
  );
}
