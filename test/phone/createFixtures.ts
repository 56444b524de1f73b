import assert from 'node:assert/strict';
import { Actor, newId } from '../../dev/actors';
import { seededEmail } from '../../dev/logins';
import { OCCASIONS } from '../../dev/seed/occasions';
import { pointAt } from '../../dev/stack/emulators';
import { portsFrom } from '../../dev/stack/ports';
import { COMMANDS } from '../../functions/src/operator/commands';
import { LiveMarket } from '../support/liveMarket';

/**
 * Jest's global setup. Server code cannot run without the globals that hermes.js removes, so the
 * data is arranged here and reaches the tests as JSON in PHONE_FIXTURES.
 */
export default async function createFixtures() {
  assert.ok(process.env.BUNTING_PORT, 'BUNTING_PORT is not set. Run `npm test -- phone`.');
  pointAt(portsFrom(Number(process.env.BUNTING_PORT)));
  // The phone's time zone, which differs from every venue's.
  process.env.TZ = 'America/New_York';

  const market = await LiveMarket.open();
  try {
    const [seed, newcomerEmail, suspendedEmail, android, ios] = await Promise.all([
      findSeedIds(market),
      createNewcomer(market),
      createSuspendedUser(market),
      createMutableFixtures(market),
      createMutableFixtures(market),
    ]);
    process.env.PHONE_FIXTURES = JSON.stringify({
      shared: { seed, newcomerEmail, suspendedEmail },
      android,
      ios,
    });
  } finally {
    await market.close();
  }
}

async function findSeedIds(market) {
  const findEventId = async (login, { title }) => {
    const { uid: ownerId } = await market.backend.auth.getUserByEmail(seededEmail(login));
    const events = await market.list('events', { ownerId });
    return events.find(event => event.title === title).id;
  };
  const weddingId = await findEventId('owner', OCCASIONS.wedding);
  const bids = await market.list('bids', { eventId: weddingId });
  const musicBids = bids.filter(bid => bid.category === 'performance');
  const cateringBid = bids.find(bid => bid.category === 'catering');
  return {
    weddingId,
    galaId: await findEventId('planner', OCCASIONS.gala),
    musicNeedId: musicBids[0].needId,
    musicBidIds: musicBids.map(bid => bid.id),
    confirmedBookingId: cateringBid.id,
    unpaidBookingId: bids.find(bid => bid.category === 'equipment').id,
    floristId: bids.find(bid => bid.category === 'decor').providerId,
  };
}

async function createNewcomer(market) {
  const account = { displayName: 'Nora Vale', role: 'vendor', language: 'en' };
  return (await Actor.signUp(market.backend, `${newId()}@example.com`, account)).email;
}

async function createSuspendedUser(market) {
  const user = await market.join('owner');
  await COMMANDS.suspend.run(market.backend, user.id);
  return user.email;
}

/** The data that tests modify. The platforms run in parallel, so each has its own copy. */
async function createMutableFixtures(market) {
  const [timeZones, offline, provider] = await Promise.all([
    createTimeZoneFixture(market),
    createOfflineFixture(market),
    market.join('vendor'),
  ]);
  return { timeZones, offline, provider: { id: provider.id, email: provider.email } };
}

async function createTimeZoneFixture(market) {
  const [owner, provider] = await Promise.all([market.join('owner'), market.join('vendor')]);
  const getSchedule = (timeZone, start) => ({
    timeZone,
    place: { ...market.town, timeZone },
    startAt: Date.parse(start),
  });
  const tokyo = await market.publish(owner, getSchedule('Asia/Tokyo', '2031-05-10T10:00Z'));
  return {
    email: owner.email,
    tokyoId: tokyo.id,
    tokyoBidId: (await market.bid(provider, tokyo.needId)).id,
    romeId: await saveDraft(owner, market.plan(getSchedule('Europe/Rome', '2031-06-01T10:00Z'))),
    sydneyId: await saveDraft(
      owner,
      market.plan(getSchedule('Australia/Sydney', '2031-02-11T22:00Z')),
    ),
    azoresId: await saveDraft(
      owner,
      market.plan(getSchedule('Atlantic/Azores', '2031-03-01T20:00Z')),
    ),
  };
}

async function createOfflineFixture(market) {
  const owner = await market.join('owner');
  const titles = ['Street fair', 'Book launch', 'Winter ball'];
  for (const title of titles) await market.publish(owner, { title, needs: ['decor'] });
  const draftPlan = market.plan({ needs: ['decor'] });
  const draftId = await saveDraft(owner, draftPlan);
  return { email: owner.email, ownerId: owner.id, titles, draftId, draftPlan };
}

async function saveDraft(owner, plan) {
  const eventId = newId();
  await owner.call('saveDraft', { eventId, plan });
  return eventId;
}
