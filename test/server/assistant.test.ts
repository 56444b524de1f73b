import { ASSISTANT_MESSAGE_MAX } from '../../domain/actions/assistant';
import { market, outcomeOf } from '../support/serverTest';

const askAssistant = (actor, message, language = 'en') =>
  actor.call('askAssistant', { message, language, draft: null });

test("the answer depends on the caller's stored role", async () => {
  const [owner, vendor] = [await market.join('owner'), await market.join('vendor')];
  expect(await askAssistant(owner, 'how do payments work')).toMatchObject({ screen: 'Bookings' });
  expect(await askAssistant(vendor, 'how do payments work')).toMatchObject({ screen: 'Earnings' });
});

test('the answer is in the requested language', async () => {
  const reply = await askAssistant(await market.join('seeker'), 'cambiar contraseña', 'es');
  expect(reply.text).toContain('«Cambiar contraseña»');
});

test("a budget with no unit is in the currency of the caller's country", async () => {
  const owner = await market.join('owner', { city: { ...market.town, countryCode: 'JP' } });
  const { draft } = await askAssistant(owner, 'wedding, budget of 900,000');
  expect(draft).toMatchObject({ currency: 'JPY', budget: 900_000 });
});

test('a drafted list can be published', async () => {
  const owner = await market.join('owner');
  const { draft } = await askAssistant(owner, 'wedding for 80 guests, $12k');
  const needs = draft.needs.map(({ serviceId, ...need }) => need);
  const event = await market.publish(owner, { ...draft, needs });
  expect(event.needIds).toHaveLength(8);
});

test('a message over the maximum length is refused', async () => {
  const message = 'a'.repeat(ASSISTANT_MESSAGE_MAX + 1);
  expect(await outcomeOf(askAssistant(await market.join('owner'), message))).toBe('too_long');
});
