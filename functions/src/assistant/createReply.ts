import { isEqual, minBy, uniq } from 'es-toolkit';
import type { InputOf } from '../../../domain/actions';
import type { AssistantReply, NeedsDraft } from '../../../domain/model/assistant';
import { LANGUAGES, type Language } from '../../../domain/model/people';
import { isOrganizer, type Role } from '../../../domain/roles';
import { answerQuestion, getMainQuestions } from './answerQuestion';
import { createDraft, reviseDraft } from './drafting/drafts';
import { parseDescription, type ParsedDescription } from './drafting/parseDescription';
import { parseQuestion } from './guidance/parseQuestion';
import { rankTopics, type RankedQuestion } from './guidance/rankTopics';
import { isDraftRequest } from './intent';
import { REPLY_TEXTS } from './replyTexts';

interface ReplyRequest extends InputOf<'askAssistant'> {
  /** The result of `analyzeMessage` for `message`. */
  question: RankedQuestion;
  role: Role;
  /** The currency of an amount that names none. */
  currency: string;
}

/** The part of a reply that needs no account. `message` may be in any supported language. */
export function analyzeMessage(message: string, preferredLanguage: Language): RankedQuestion {
  const question = minBy(
    uniq([preferredLanguage, ...LANGUAGES]).map(language => parseQuestion(message, language)),
    ({ unknownWordCount, correctionCount }) => 2 * unknownWordCount + correctionCount,
  )!;
  return { ...question, rankedTopics: rankTopics(question) };
}

/** Answers `message` in `language`. */
export function createReply({
  message,
  language,
  draft,
  question,
  role,
  currency,
}: ReplyRequest): AssistantReply {
  const description = parseDescription(message, draft?.currency ?? currency);

  if (!isDraftRequest({ message, question, description, role, hasDraft: draft !== null }))
    return answerQuestion(question, role, language);
  if (!isOrganizer(role))
    return {
      text: REPLY_TEXTS[language].organizersOnly,
      suggestions: getMainQuestions(role, language),
    };
  return createDraftReply(description, draft, language);
}

function createDraftReply(
  description: ParsedDescription,
  previousDraft: NeedsDraft | null,
  language: Language,
): AssistantReply {
  const texts = REPLY_TEXTS[language];
  const isRevision = previousDraft !== null && (!description.kind || description.isFollowUp);
  const draft = isRevision
    ? reviseDraft(previousDraft, description, language)
    : createDraft(description, language);
  if (!isRevision && draft.needs.length === 0) return { text: texts.describeEvent };

  if (description.budget?.isPerGuest && draft.guestCount === null)
    return { text: texts.guestCountRequired, draft, isRevision };
  if (!isRevision) return { text: texts.drafted, draft, isRevision };
  return {
    text: isEqual(draft, previousDraft) ? texts.unchanged : texts.revised,
    draft,
    isRevision,
  };
}
