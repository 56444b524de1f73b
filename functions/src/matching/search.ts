import { uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { PROFILE_LIMITS } from '../../../domain/actions/accounts';
import { listLongitudeOffsets } from '../../../domain/geo';
import { isMatch } from '../../../domain/matching';
import type { Need } from '../../../domain/model/events';
import type { ProviderProfile } from '../../../domain/model/providers';
import type { Database } from '../core/database';

// Each search is two queries per longitude offset, because a price is compared only within its own
// currency.

async function runQueries<Doc>(queries: Query<Doc>[]) {
  const results = await Promise.all(queries.map(query => query.get()));
  const snapshots = results.flatMap(({ docs }) => docs);
  return uniqBy(snapshots, ({ id }) => id);
}

/** The providers who match a need. Their service boxes narrow the read; haversine decides. */
export async function findMatchingProviders(db: Database, need: Need): Promise<ProviderProfile[]> {
  if (!need.search) return [];
  const { lat, lng, currency, ceiling } = need.search;
  const queries = listLongitudeOffsets(need.search, PROFILE_LIMITS.radiusKm).flatMap(offset => {
    const candidates = db
      .all('providerProfiles')
      .where('category', '==', need.category)
      .where('minLat', '<=', lat)
      .where('maxLat', '>=', lat)
      .where('minLng', '<=', lng + offset)
      .where('maxLng', '>=', lng + offset);
    return [
      candidates.where('currency', '==', currency).where('minPrice', '<=', ceiling),
      candidates.where('currency', '!=', currency),
    ];
  });
  const providers = (await runQueries(queries)).map(snapshot => snapshot.data());
  return providers.filter(provider => isMatch(provider, need));
}

/** Snapshots of the open needs that a provider matches. */
export async function findMatchingNeeds(db: Database, provider: ProviderProfile) {
  const queries = listLongitudeOffsets(provider, provider.serviceRadiusKm).flatMap(offset => {
    const candidates = db
      .allNeeds()
      .where('category', '==', provider.category)
      .where('search.lat', '>=', provider.minLat)
      .where('search.lat', '<=', provider.maxLat)
      .where('search.lng', '>=', provider.minLng + offset)
      .where('search.lng', '<=', provider.maxLng + offset);
    return [
      candidates
        .where('search.currency', '==', provider.currency)
        .where('search.ceiling', '>=', provider.minPrice),
      candidates.where('search.currency', '!=', provider.currency),
    ];
  });
  return (await runQueries(queries)).filter(need => isMatch(provider, need.data()));
}
