import { isEqual, omit } from 'es-toolkit';
import type { InputOf } from '../../../domain/actions';
import { getUnwrappedBox, townOf } from '../../../domain/geo';
import { bidderOf } from '../../../domain/model/people';
import type { Place } from '../../../domain/model/place';
import { defaultProviderSettings, type ProviderProfile } from '../../../domain/model/providers';
import { Refused } from '../../../domain/refusals';
import { categoriesFor, isProvider } from '../../../domain/roles';
import type { CallerCommit, Handler } from '../core/handlers';
import { consumeRateLimit } from '../core/rates';
import { enqueue } from '../jobs/enqueue';
import { enqueueRematch } from '../matching/enqueueRematch';
import { saveUser } from './copies';

export const saveProfile: Handler<'saveProfile'> = async (commit, { service, ...about }) => {
  const { user: before } = commit;
  const city = townOf(about.city);
  if (service) await saveService(commit, service, city);
  else if (isProvider(before.role) || before.hasProviderProfile)
    throw new Refused('service_required');

  const user = { ...before, ...about, city, hasProviderProfile: service !== null };
  if (isEqual(user, before)) return;
  saveUser(commit, user);
  if (user.displayName !== before.displayName)
    enqueue(commit, 'refreshPerson', { userId: user.id });
};

const matchedOn = (profile: ProviderProfile) => omit(profile, ['tags', 'ratingAvg', 'ratingCount']);

async function saveService(
  commit: CallerCommit,
  service: NonNullable<InputOf<'saveProfile'>['service']>,
  { lat, lng }: Place,
) {
  const { db, user } = commit;
  if (!categoriesFor(user.role).includes(service.category)) {
    throw new Refused('category_not_allowed', { field: 'service.category' });
  }
  const ref = db.doc('providerProfiles', user.id);
  const before = await commit.get(ref);
  const { ratingAvg, ratingCount } = bidderOf(user);
  const profile: ProviderProfile = {
    ...service,
    ...getUnwrappedBox({ lat, lng }, service.serviceRadiusKm),
    userId: user.id,
    lat,
    lng,
    ratingAvg,
    ratingCount,
    paused: before?.paused ?? false,
  };
  commit.set(ref, profile);
  if (!before)
    commit.set(db.doc('providerSettings', user.id), defaultProviderSettings(user.id, user.role));
  if (before && isEqual(matchedOn(before), matchedOn(profile))) return;
  await consumeRateLimit(commit, 'serviceArea');
  if (before) enqueueRematch(commit, user.id);
  else enqueue(commit, 'matchProvider', { providerId: user.id });
}
