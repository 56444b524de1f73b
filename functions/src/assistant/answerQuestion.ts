import type { AssistantReply } from '../../../domain/model/assistant';
import type { Language } from '../../../domain/model/people';
import type { Role } from '../../../domain/roles';
import type { RankedQuestion } from './guidance/rankTopics';
import { TOPICS } from './guidance/topics';
import type { Topic } from './guidance/topics/topic';
import { REPLY_TEXTS } from './replyTexts';

/** Offered when a question has no answer, as far as they apply to the asker's role. */
const MAIN_TOPIC_IDS = [
  ...['createEvent', 'compareOffers', 'payDeposit'],
  ...['matching', 'submitBid', 'earnings'],
  ...['findEvents', 'markInterest', 'editProfile', 'support'],
];
const MAX_RELATED_TOPICS = 2;
/** A topic is related when its score is at least this fraction of the answer's. */
const RELATED_SCORE_RATIO = 0.6;
/** Another role's topic wins when its score is this many times that of the asker's best. */
const OTHER_ROLE_SCORE_RATIO = 2;
/** A lower score, such as that of the concept `event` alone, does not identify another role's topic. */
const MIN_OTHER_ROLE_SCORE = 2;

export const getMainQuestions = (role: Role, language: Language) =>
  TOPICS.filter(({ id, roles }) => MAIN_TOPIC_IDS.includes(id) && roles.includes(role)).map(
    topic => topic[language].question,
  );

function getAudienceKey({ roles }: Topic) {
  if (roles.includes('seeker')) return 'seekersOnly';
  if (roles.includes('owner')) return roles.includes('vendor') ? 'tradersOnly' : 'organizersOnly';
  return roles.includes('vendor') ? 'providersOnly' : 'plannersOnly';
}

export function answerQuestion(
  question: RankedQuestion,
  role: Role,
  language: Language,
): AssistantReply {
  const texts = REPLY_TEXTS[language];
  const [bestOverall] = question.rankedTopics;
  const [best, ...others] = question.rankedTopics.filter(({ topic }) => topic.roles.includes(role));
  const suggestions = getMainQuestions(role, language);

  if (!bestOverall || (!best && bestOverall.score < MIN_OTHER_ROLE_SCORE)) {
    if (question.concepts.has('thanks')) return { text: texts.thanks };
    const isGreeting = question.concepts.has('assistant') && question.unknownWordCount === 0;
    return { text: isGreeting ? texts.greeting : texts.unknown, suggestions };
  }
  if (!best || bestOverall.score > best.score * OTHER_ROLE_SCORE_RATIO)
    return { text: texts[getAudienceKey(bestOverall.topic)], suggestions };

  return {
    text: best.topic[language].answer,
    screen: best.topic.screen,
    suggestions: others
      .filter(({ score }) => score >= best.score * RELATED_SCORE_RATIO)
      .slice(0, MAX_RELATED_TOPICS)
      .map(({ topic }) => topic[language].question),
  };
}
