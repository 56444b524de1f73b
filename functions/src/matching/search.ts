import { isMatch } from '../../../domain/matching';
import type { Need } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import { rowsOf, type Database } from '../core/database';

// Each search is two queries, because a price is compared only within its own currency.

/** The providers who match a need. Their service boxes narrow the read; haversine decides. */
export async function providersFor(db: Database, need: Need): Promise<ProviderProfile[]> {
  if (!need.search) return [];
  const { lat, lng, currency, ceiling } = need.search;
  const inReach = db
    .all('providerProfiles')
    .where('category', '==', need.category)
    .where('minLat', '<=', lat)
    .where('maxLat', '>=', lat)
    .where('minLng', '<=', lng)
    .where('maxLng', '>=', lng);
  const found = await Promise.all([
    rowsOf(inReach.where('currency', '==', currency).where('minPrice', '<=', ceiling)),
    rowsOf(inReach.where('currency', '!=', currency)),
  ]);
  return found.flat().filter(provider => isMatch(provider, need));
}

/** Snapshots of the open needs that a provider matches. */
export async function needsFor(db: Database, provider: ProviderProfile) {
  const inReach = db
    .allNeeds()
    .where('category', '==', provider.category)
    .where('search.lat', '>=', provider.minLat)
    .where('search.lat', '<=', provider.maxLat)
    .where('search.lng', '>=', provider.minLng)
    .where('search.lng', '<=', provider.maxLng);
  const found = await Promise.all([
    inReach
      .where('search.currency', '==', provider.currency)
      .where('search.ceiling', '>=', provider.minPrice)
      .get(),
    inReach.where('search.currency', '!=', provider.currency).get(),
  ]);
  return found.flatMap(({ docs }) => docs).filter(need => isMatch(provider, need.data()));
}
