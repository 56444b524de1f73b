import { isOrganizer, type Role } from '../../../domain/roles';
import type { ParsedDescription } from './drafting/parseDescription';
import type { Concept } from './guidance/parseQuestion';
import type { RankedQuestion } from './guidance/rankTopics';
import { matchAny, normalizeText } from './text';

const HOW_TO_CUE = new RegExp(
  `${matchAny(`how (?:do|does|can|to|would|should|many|will|is|are), where (?:do|can|is|are), why,
    what (?:if|happens|does|is an?|do i do), can i, como (?:se|puedo|hago), por que, que pasa, puedo`)}|` +
    `^\\W*${matchAny(`how, where, when, who, can (?!you|we have), could i, is, are, does, do, will, como, donde, cuando, quien, se puede`)}`,
);
/** Asks for a list even when the message is a question. */
const LIST_CUE = new RegExp(
  matchAny(`(?:what|which) (?:[a-z]+ ){0,4}(?:need|needs|needed|hire|book)(?! to| my| your), needs? (?:list )?for,
    (?:needs|shopping) list, list of needs, checklist, suggest, recommend, draft (?:me |the |a |my |some )?(?:needs|list),
    help (?:me |us )?(?:to )?(?:plan|organi[sz]e)[a-z]*, (?:what|how) about,
    que (?:[a-z]+ ){0,2}(?:necesit[a-z]+|falta|contrat[a-z]+), necesidades (?:para|de una?), lista de necesidades,
    sugiere[a-z]*, recomienda[a-z]*, ayuda[a-z]* a (?:planear|planificar|organizar)`),
);
const PLANNING_CUE = new RegExp(
  matchAny(`plan, planning, organi[sz]e, organi[sz]ing, throw, throwing, host an?, hosting an?, need an?,
    planear, planeo, planificar, organizar, organizo, organizando, necesito una?`),
);

/** Concepts that show a message is about using the app: "cancel my wedding", "pay the DJ". */
const FEATURE_CONCEPTS: Concept[] = [
  'abuse',
  'accept',
  'account',
  'album',
  'avatar',
  'balance',
  'bid',
  'block',
  'calendar',
  'calendarFile',
  'cancel',
  'compare',
  'complete',
  'confirm',
  'deliver',
  'deposit',
  'duplicate',
  'export',
  'interest',
  'lineup',
  'message',
  'move',
  'negotiate',
  'notification',
  'pay',
  'permission',
  'problem',
  'profile',
  'publish',
  'receipt',
  'reconfirm',
  'refund',
  'report',
  'review',
  'share',
  'status',
  'appearance',
  'sideBySide',
];

interface Message {
  message: string;
  question: RankedQuestion;
  description: ParsedDescription;
  role: Role;
  hasDraft: boolean;
}

/** Whether a message describes an event to draft needs for, as opposed to asking how to use the app. */
export function isDraftRequest({
  message,
  question,
  description,
  role,
  hasDraft,
}: Message): boolean {
  const text = normalizeText(message);
  const { kind, requests, customServices, excludedIds, guestCount, budget } = description;
  const serviceCount = requests.length + customServices.length + excludedIds.length;
  const figureCount = [guestCount, budget].filter(Boolean).length;
  const detailCount = (kind ? 1 : 0) + serviceCount + figureCount;
  const isHowTo = HOW_TO_CUE.test(text);

  const isDetailed = detailCount >= 3 || (kind !== undefined && figureCount > 0);
  if (isDetailed && !isHowTo) return true;
  if (FEATURE_CONCEPTS.some(concept => question.concepts.has(concept))) return false;
  if (LIST_CUE.test(text)) return true;
  if (detailCount === 0) return false;
  if (PLANNING_CUE.test(text) && (kind || !isHowTo)) return true;
  if (isHowTo || !isOrganizer(role)) return false;
  if (hasDraft && serviceCount + figureCount > 0) return true;
  if (detailCount > 1 && !text.endsWith('?')) return true;
  return !question.rankedTopics.some(({ topic }) => topic.roles.includes(role));
}
