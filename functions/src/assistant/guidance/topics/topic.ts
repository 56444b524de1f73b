import type { AssistantScreen } from '../../../../../domain/model/assistant';
import type { Language } from '../../../../../domain/model/people';
import type { Role } from '../../../../../domain/roles';

interface TopicText {
  question: string;
  /** Text in “quotes” or «quotes» must be a label in the app's locale files. A test checks this. */
  answer: string;
}

export interface Topic extends Record<Language, TopicText> {
  id: string;
  roles: readonly Role[];
  /** Every one of `roles` must have access to it. */
  screen: AssistantScreen;
  /** Comma-separated sets of concept names. A question matches a set when it has all of them. */
  patterns: string;
}
