import { Actor, newId } from '../../dev/actors';
import { placeAt } from '../../domain/geo';
import { COPIES_OF_A_PERSON } from '../../functions/src/accounts/copies';
import { market, outcomeOf } from '../support/serverTest';

const save = (actor, about, service) =>
  actor.call('saveProfile', {
    ...actor.profile,
    ...(service && { service: { ...actor.profile.service, ...service } }),
    ...about,
  });

test('signing up again changes neither the role nor the name', async () => {
  const account = { displayName: 'Sam Reed', role: 'seeker', language: 'en' };
  const sam = await Actor.signUp(market.backend, `${newId()}@example.com`, account);
  await sam.call('signUp', { ...account, displayName: 'Other', role: 'planner' });
  expect(await market.get('users', sam.id)).toMatchObject(account);
  expect(await market.get('profiles', sam.id)).toBeUndefined();
});

test("a profile keeps only its town's centre, and shows no e-mail or position", async () => {
  const owner = await market.join('owner');
  await save(owner, { city: placeAt(market.town, '4 Elm Street', { lat: 30.3, lng: -97.7 }) });
  expect((await market.get('users', owner.id)).city).toEqual(market.town);
  const profile = await market.get('profiles', owner.id);
  expect(profile.town).toBe(market.town.town.label);
  expect(JSON.stringify(profile)).not.toMatch(/@|"lat"|Elm Street/);
});

test('names are counted in characters, and tags are cleaned', async () => {
  const vendor = await market.join('vendor');
  for (const character of ['🎉', '宴']) {
    expect(await outcomeOf(save(vendor, { displayName: character.repeat(60) }))).toBe('allowed');
    expect(await outcomeOf(save(vendor, { displayName: character.repeat(61) }))).toBe('too_long');
  }
  await save(vendor, {}, { tags: ['Vegan, vegan ', ' BBQ', '', ','] });
  expect((await market.get('providerProfiles', vendor.id)).tags).toEqual(['Vegan', 'BBQ']);
});

test('a provider needs a service, a planner may offer planning, and nobody else may', async () => {
  const vendor = await market.join('vendor');
  const planner = await market.join('planner', { service: null });
  const owner = await market.join('owner');
  const catering = { service: vendor.profile.service };
  const planning = { service: { ...catering.service, category: 'planning' } };

  expect(await outcomeOf(save(vendor, { service: null }))).toBe('service_required');
  expect(await outcomeOf(save(owner, planning))).toBe('category_not_allowed');
  expect(await outcomeOf(save(planner, catering))).toBe('category_not_allowed');

  await market.publish(owner, { needs: ['planning'] });
  await save(planner, planning);
  await market.settle();
  expect(await market.list('matches', { providerId: planner.id })).toHaveLength(1);
});

test('a new name reaches every copy, and the old one is left nowhere', async () => {
  const { organizer, provider, engagementId } = await market.booking('completed');
  for (const author of [organizer, provider]) {
    await author.call('sendMessage', { bidId: engagementId, messageId: newId(), text: 'Thanks!' });
    await author.call('writeReview', { engagementId, stars: 4, text: '' });
  }
  await organizer.call('setBlocked', { userId: provider.id, blocked: true });
  await save(organizer, { displayName: 'Renamed host' });
  await save(provider, { displayName: 'Renamed cook' });
  await market.settle();

  for (const [collection, field] of COPIES_OF_A_PERSON) {
    const names = (await market.list(collection)).map(row => row[field]?.displayName);
    expect(names).toContainEqual(expect.stringMatching(/^Renamed/));
  }
  for (const { id } of await market.db.firestore.listCollections()) {
    if (id === 'localMail') continue;
    expect(JSON.stringify(await market.list(id))).not.toMatch(/Olive Hart|Fig & Thyme/);
  }
  const rating = { ratingAvg: 4, ratingCount: 1 };
  expect(await market.get('profiles', provider.id)).toMatchObject(rating);
  expect(await market.get('providerProfiles', provider.id)).toMatchObject(rating);
  expect((await market.get('bids', engagementId)).provider).toMatchObject(rating);
});

test('copies are refreshed past the first page', async () => {
  const { provider } = await market.booking();
  const [original] = await market.list('notifications', { 'person.id': provider.id });
  const batch = market.db.firestore.batch();
  for (let copy = 0; copy < 450; copy++)
    batch.set(market.db.doc('notifications', `n${copy}`), original);
  await batch.commit();

  await save(provider, { displayName: 'Renamed cook' });
  await market.settle();
  const renamed = await market.list('notifications', { 'person.displayName': 'Renamed cook' });
  expect(renamed).toHaveLength(451);
});
