import type { Category } from '../roles';

/** The screens that an answer can link to. `Profile` is the asker's own. */
export type AssistantScreen =
  | 'Home'
  | 'Requests'
  | 'Interested'
  | 'Bookings'
  | 'Messages'
  | 'EventEditor'
  | 'Calendar'
  | 'BidTemplates'
  | 'Earnings'
  | 'Notifications'
  | 'Profile'
  | 'EditProfile'
  | 'Settings'
  | 'ChangePassword'
  | 'VerifyPhone'
  | 'BlockedPeople'
  | 'DeleteAccount';

export interface DraftedNeed {
  /** The assistant's id for the service. Null for a need that the user added. */
  serviceId: string | null;
  category: Category;
  note: string;
  budgetCap: number | null;
}

/** A needs list in the chat, before it is saved to an event. Amounts are in minor units. */
export interface NeedsDraft {
  /** The name of the event kind. Empty when the description has none. */
  title: string;
  guestCount: number | null;
  budget: number | null;
  currency: string;
  needs: DraftedNeed[];
}

export interface AssistantReply {
  text: string;
  screen?: AssistantScreen;
  /** Questions that the user can send with one tap. */
  suggestions?: string[];
  draft?: NeedsDraft;
  /** Whether `draft` replaces the draft that was sent with the message. */
  isRevision?: boolean;
}
