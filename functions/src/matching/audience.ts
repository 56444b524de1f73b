import { townOf } from '../../../domain/geo';
import type { PublishedNeed } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import { blockedWith } from '../accounts/blocks';
import type { Database } from '../core/database';
import { findMatchingProviders } from './search';

export interface Audience {
  /** The providers who match a need now, by id. */
  eligible: Map<string, ProviderProfile>;
  /** Whoever has blocked its organizer or is blocked by them. */
  blocked: Set<string>;
}

export async function audienceOf(db: Database, need: PublishedNeed): Promise<Audience> {
  const [providers, blocked] = await Promise.all([
    findMatchingProviders(db, need),
    blockedWith(db, need.ownerId),
  ]);
  const welcome = providers.filter(({ userId }) => !blocked.has(userId));
  return { eligible: new Map(welcome.map(provider => [provider.userId, provider])), blocked };
}

/** The need as one provider may know it. Someone who bid before a block is never told the address. */
export function knownTo(
  providerId: string,
  need: PublishedNeed,
  blocked: Set<string>,
): PublishedNeed {
  if (!blocked.has(providerId)) return need;
  return { ...need, event: { ...need.event, place: townOf(need.event.place), exactPlace: false } };
}
