import type { Role } from '../roles';
import type { PushTopic } from './notifications';
import type { Place } from './place';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export const HOME_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-ES' };

/** The copy of a person that a list row carries. */
export interface Person {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  deleted: boolean;
}

export interface Reputation {
  ratingAvg: number;
  ratingCount: number;
  /** Engagements completed as a provider. */
  completedCount: number;
  phoneVerified: boolean;
}

export interface Bidder extends Person, Reputation {}

/** `users/{uid}`: private, and the source of every copy of a person. */
export interface User extends Person {
  email: string;
  role: Role;
  bio: string;
  /** The town's centre. Null until Profile Setup is saved. */
  city: Place | null;
  createdAt: number;
  suspended: boolean;
  /** A verified number in E.164 form. */
  phone: string | null;
  ratingSum: number;
  ratingCount: number;
  completedCount: number;
  eventsCompleted: number;
  hasProviderProfile: boolean;
  photoCount: number;
  albumCount: number;
  /** The events that a seeker has marked, so that lists show hearts without reading interests. */
  interestIds: string[];
  /** The people whom this account has blocked, so that screens need not read `blocks`. */
  blockedIds: string[];
  language: Language;
  pushToken: string | null;
  mutedTopics: PushTopic[];
}

/** `profiles/{uid}`: what other people may see. */
export interface Profile extends Bidder {
  role: Role;
  bio: string;
  town: string;
  eventsCompleted: number;
  hasProviderProfile: boolean;
  createdAt: number;
}

/** `blocks/{blockerId_blockedId}` */
export interface Block {
  id: string;
  blockerId: string;
  userIds: string[];
  blocked: Person;
  createdAt: number;
}

export const blockId = (blockerId: string, blockedId: string) => `${blockerId}_${blockedId}`;

export function personOf({ id, displayName, avatarUrl, deleted }: Person): Person {
  return { id, displayName, avatarUrl, deleted };
}

export function bidderOf(user: User): Bidder {
  return {
    ...personOf(user),
    ratingAvg: user.ratingCount === 0 ? 0 : user.ratingSum / user.ratingCount,
    ratingCount: user.ratingCount,
    completedCount: user.completedCount,
    phoneVerified: user.phone !== null,
  };
}

export const isActive = (user: User) => !user.deleted && !user.suspended;

/** Null while the person is hidden or has not finished setting up. */
export function profileOf(user: User): Profile | null {
  if (!isActive(user) || !user.city) return null;
  const { role, bio, eventsCompleted, hasProviderProfile, createdAt } = user;
  const town = user.city.town.label;
  return { ...bidderOf(user), role, bio, town, eventsCompleted, hasProviderProfile, createdAt };
}

export interface PeopleCollections {
  users: User;
  profiles: Profile;
  blocks: Block;
}
