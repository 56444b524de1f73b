import { reputedProvider } from '../support/bidders';
import { expect, test } from '../support/browserTest';

const OFFERS = [
  // need, role, name, price, stars, reviews, currency
  [0, 'vendor', 'Casa Paleta', 800_00, 0, 0],
  [0, 'vendor', 'Rosie’s Kitchen', 1000_00, 5, 1],
  [0, 'vendor', 'Fig & Thyme', 1500_00, 4.8, 40],
  [0, 'vendor', 'Cocina del Norte', 9000_00, 4.9, 60, 'MXN'],
  [1, 'performer', 'DJ Marigold', 500_00, 4.2, 15],
  [1, 'performer', 'The Night Owls', 900_00, 4.7, 30],
  [1, 'performer', 'Velvet Brass Band', 1600_00, 4.9, 50],
  [2, 'venue', 'Cedar Barn', 2000_00, 4.6, 20],
];

test('a lineup is suggested within the budget and booked whole or not at all', async ({
  market,
  phoneOf,
}) => {
  const [owner, rival, ...providers] = await Promise.all([
    market.join('owner', { name: 'Olive Hart' }),
    market.join('owner'),
    ...OFFERS.map(([, role, name, , stars, reviews]) =>
      reputedProvider(market, role, name, { stars, reviews }),
    ),
  ]);
  const event = await market.publish(owner, {
    title: 'Olive and Sam’s wedding',
    budget: 3000_00,
    needs: [{ category: 'catering', budgetCap: 1400_00 }, 'performance', 'venue'],
  });
  const bids = [];
  for (const [index, [need, , , price, , , currency = 'USD']] of OFFERS.entries())
    bids.push(await market.bid(providers[index], event.needIds[need], { price, currency }));
  await market.accept(owner, bids.at(-1));

  const phone = await phoneOf(owner);
  await phone.open(`events/${event.id}/lineup`);
  const tally = phone.role('group', 'Lineup cost');
  const ticked = phone.page.getByRole('checkbox', { checked: true });
  await expect(phone.button('Book these')).toBeDisabled();

  await phone.tap('Show all 4');
  await phone.role('checkbox', 'Cocina del Norte').click();
  await phone.role('checkbox', 'DJ Marigold').click();
  await expect(tally).toContainText('$2,500.00 + MX$9,000.00');
  await expect(tally).toContainText('$500.00 left of your $3,000.00 budget');
  await expect(phone.role('progressbar', 'Budget used')).toHaveAttribute('aria-valuenow', '83');

  await phone.choose('Best rated within budget');
  await phone.sees('it is $300.00 over');
  await phone.inspect('lineup-over-budget');

  await owner.call('editEvent', { eventId: event.id, plan: { ...event.plan, budget: 4500_00 } });
  await expect(tally).toContainText('$4,500.00 budget');
  await phone.lacks('Nothing fits');
  await phone.choose('Lowest price');
  await expect(ticked).toContainText(['Casa Paleta', 'DJ Marigold']);
  await phone.choose('Best rated within budget');
  await expect(ticked).toContainText(['Fig & Thyme', 'The Night Owls']);
  await expect(tally).toContainText('$4,400.00New deposits$480.00');
  await phone.inspect('lineup');

  await market.booking('accepted', {
    organizer: rival,
    provider: providers.find(({ name }) => name === 'The Night Owls'),
    event: { needs: ['performance'] },
  });
  await phone.tap('Book these');
  await phone.inspect('lineup-book');
  await phone.tap('Accept and continue');
  await phone.sees('The Night Owls: This provider is no longer free at that time.');
  expect(await market.list('engagements', { eventId: event.id })).toHaveLength(1);
  await phone.inspect('lineup-refused');

  await phone.choose('Best rated within budget');
  await expect(ticked).toContainText(['Fig & Thyme', 'DJ Marigold']);
  await phone.tap('Book these');
  await phone.tap('Accept and continue');
  await expect(phone.button('Pay $300.00')).toBeVisible();
  expect(await market.list('engagements', { eventId: event.id })).toHaveLength(3);
});
