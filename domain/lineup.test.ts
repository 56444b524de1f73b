import fc from 'fast-check';
import { depositsOf, pricesOf, suggestLineup, weightedRating } from './lineup';
import { MAX_AMOUNT } from './money';

const offer = (price, ratingAvg = 0, ratingCount = 0, currency = 'USD') => ({
  price,
  currency,
  provider: { ratingAvg, ratingCount },
});
const usd = budget => ({ budget, currency: 'USD' });
const sum = values => values.reduce((total, value) => total + value, 0);
const measure = picks => ({
  price: sum(picks.map(({ price }) => price)),
  score: sum(picks.map(({ provider }) => weightedRating(provider))),
});
const everyLineup = groups =>
  groups.reduce(
    (lineups, group) => lineups.flatMap(picks => group.map(one => [...picks, one])),
    [[]],
  );

describe.each([
  ['prices that often tie', 12],
  ['everyday prices', 5000_00],
  ['the largest prices', MAX_AMOUNT],
])('against brute force, with %s', (_, dearest) => {
  const price = fc.integer({ min: 3, max: dearest });
  const anyOffer = fc
    .tuple(price, fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 12 }))
    .map(([amount, stars]) => offer(amount, sum(stars) / (stars.length || 1), stars.length));
  const anyEvent = fc.record({
    groups: fc.array(fc.array(anyOffer, { minLength: 1, maxLength: 5 }), { maxLength: 5 }),
    booked: fc.array(anyOffer, { maxLength: 2 }),
    lineupIndex: fc.nat(),
    // A budget at or beside some lineup's cost is where an answer is most easily wrong.
    slack: fc.constantFrom(-dearest, -1, 0, 1, null),
  });

  test.each([
    ['bestRated', (a, b) => b.score - a.score || a.price - b.price],
    ['lowestPrice', (a, b) => a.price - b.price || b.score - a.score],
  ])('%s is the exact optimum', (aim, better) => {
    const agrees = ({ groups, booked, lineupIndex, slack }) => {
      const lineups = everyLineup(groups).map(measure);
      const spent = measure(booked).price;
      const budget =
        slack === null ? null : spent + lineups[lineupIndex % lineups.length].price + slack;
      const fitting = lineups.filter(lineup => spent + lineup.price <= (budget ?? Infinity));
      const cheapest = Math.min(...lineups.map(lineup => lineup.price));

      const { picks, shortfall } = suggestLineup(aim, usd(budget), groups, booked);

      expect(groups.map((group, index) => group.includes(picks[index]))).not.toContain(false);
      expect(shortfall).toBe(fitting.length > 0 ? 0 : spent + cheapest - budget);
      expect(measure(picks)).toMatchObject(fitting.sort(better)[0] ?? { price: cheapest });
    };
    fc.assert(fc.property(anyEvent, agrees), { numRuns: 500 });
  });
});

test('many good reviews outweigh one perfect review, and no reviews outweigh bad ones', () => {
  const ranked = [offer(1, 4.8, 40), offer(1, 5, 1), offer(1), offer(1, 2, 10)];
  expect(ranked.map(({ provider }) => weightedRating(provider))).toEqual([93, 70, 60, 45]);
});

test('offers and bookings in another currency are neither picked nor counted', () => {
  const [plain, fine] = [offer(500_00), offer(900_00, 4.9, 30)];
  const groups = [[offer(10_00, 5, 99, 'EUR'), plain, fine], [offer(100, 0, 0, 'JPY')]];
  const booked = [offer(100_00), offer(5000_00, 0, 0, 'EUR')];
  expect(suggestLineup('bestRated', usd(1000_00), groups, booked)).toEqual({
    picks: [fine],
    shortfall: 0,
  });
  expect(suggestLineup('lowestPrice', usd(550_00), groups, booked)).toEqual({
    picks: [plain],
    shortfall: 50_00,
  });
});

test('totals stay apart by currency, and each deposit is rounded before it is added', () => {
  const picks = [offer(299_98), offer(10_003, 0, 0, 'JPY'), offer(299_98)];
  expect(pricesOf(picks)).toEqual([
    { amount: 599_96, currency: 'USD' },
    { amount: 10_003, currency: 'JPY' },
  ]);
  expect(depositsOf(picks)).toEqual([
    { amount: 120_00, currency: 'USD' },
    { amount: 2001, currency: 'JPY' },
  ]);
});
