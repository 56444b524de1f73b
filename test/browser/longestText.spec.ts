import { newId } from '../../dev/actors';
import { PROFILE_LIMITS } from '../../domain/actions/accounts';
import { TERMS_MAX } from '../../domain/actions/bids';
import { MESSAGE_MAX } from '../../domain/actions/chat';
import { EVENT_LIMITS } from '../../domain/actions/events';
import { placeAt } from '../../domain/geo';
import { expect, test } from '../support/browserTest';

const LARGE_PRICE = 987_654_321_00;

const createText = length => 'Celebración extraordinaria '.repeat(100).slice(0, length);

/** One accepted and one pending bid, with each text field at its maximum length. */
async function createLongestBooking(market) {
  const profile = { name: createText(PROFILE_LIMITS.name), bio: createText(PROFILE_LIMITS.bio) };
  const need = {
    category: 'catering',
    note: createText(EVENT_LIMITS.note),
    budgetCap: LARGE_PRICE,
  };
  const booking = await market.booking('accepted', {
    organizer: await market.join('planner', { ...profile, language: 'es' }),
    provider: await market.join('vendor', { ...profile, language: 'es' }),
    offer: { price: LARGE_PRICE, terms: createText(TERMS_MAX) },
    event: {
      title: createText(EVENT_LIMITS.title),
      client: createText(EVENT_LIMITS.client),
      place: placeAt(market.town, createText(260), market.town),
      guestCount: EVENT_LIMITS.guests,
      budget: LARGE_PRICE,
      currency: 'COP',
      needs: [need, need],
    },
  });
  const { provider, event, engagementId } = booking;
  await market.bid(provider, event.needIds[1], { price: LARGE_PRICE });
  await provider.call('sendMessage', {
    bidId: engagementId,
    messageId: newId(),
    text: createText(MESSAGE_MAX),
  });
  return booking;
}

async function inspectPaths(phone, pathsByName) {
  for (const [name, path] of Object.entries(pathsByName)) {
    await phone.open(path);
    await phone.sees('Celebración');
    await expect(phone.role('progressbar', /^Cargando/)).toHaveCount(0);
    await phone.inspect(`longest-spanish-${name}`);
  }
}

test("an organizer's screens fit the longest text in Spanish", async ({ market, phoneOf }) => {
  const { organizer, provider, event, engagementId } = await createLongestBooking(market);
  await inspectPaths(await phoneOf(organizer), {
    events: 'events',
    event: `events/${event.id}`,
    lineup: `events/${event.id}/lineup`,
    money: `events/${event.id}/money`,
    offers: `offers/${event.needIds[1]}`,
    payment: `bookings/${engagementId}/pay`,
    profile: `people/${provider.id}`,
  });
});

test("a provider's screens fit the longest text in Spanish", async ({ market, phoneOf }) => {
  const { provider, event, engagementId } = await createLongestBooking(market);
  await inspectPaths(await phoneOf(provider), {
    requests: 'requests',
    request: `requests/${event.needIds[1]}`,
    bookings: 'bookings',
    booking: `bookings/${engagementId}`,
    messages: 'messages',
    chat: `messages/${engagementId}`,
    notifications: 'notifications',
  });
});
