import { bestChoice } from './lineupSearch';
import type { Reputation } from './model/people';
import { depositOf, totalsOf } from './money';

type Rated = Pick<Reputation, 'ratingAvg' | 'ratingCount'>;
type Priced = { price: number; currency: string };
type Candidate = Priced & { provider: Rated };

export type Aim = 'lowestPrice' | 'bestRated';

const MIDDLING = { stars: 3, reviews: 3 };

/** Twice as fine as ratings are shown. The search's worst case grows in step with it. */
const POINTS_PER_STAR = 20;

/**
 * A rating in whole points, counted with a few middling reviews. So one five-star review
 * does not beat forty that average 4.8, and a new provider stands in the middle.
 */
export function weightedRating({ ratingAvg, ratingCount }: Rated): number {
  const stars = ratingAvg * ratingCount + MIDDLING.stars * MIDDLING.reviews;
  return Math.round((POINTS_PER_STAR * stars) / (ratingCount + MIDDLING.reviews));
}

export const pricesOf = (items: Priced[]) =>
  totalsOf(items.map(({ price, currency }) => ({ amount: price, currency })));

export const depositsOf = (items: Priced[]) =>
  totalsOf(items.map(({ price, currency }) => ({ amount: depositOf(price), currency })));

/** What counts against a budget: the prices in its own currency. */
export const totalIn = (currency: string, items: Priced[]) =>
  pricesOf(items).find(total => total.currency === currency)?.amount ?? 0;

/**
 * The best offer for each need that has any in the event's currency. When no choice fits beside
 * what is already booked, the picks are the cheapest and `shortfall` says by how much they miss.
 */
export function suggestLineup<Offer extends Candidate>(
  aim: Aim,
  { budget, currency }: { budget: number | null; currency: string },
  offersPerNeed: Offer[][],
  booked: Priced[],
): { picks: Offer[]; shortfall: number } {
  const groups = offersPerNeed
    .map(offers =>
      offers
        .filter(offer => offer.currency === currency)
        .map(offer => ({ offer, price: offer.price, score: weightedRating(offer.provider) })),
    )
    .filter(options => options.length > 0);
  const choose = (spare: number) => bestChoice(groups, spare).map(({ offer }) => offer);

  const cheapest = choose(0);
  const spare = (budget ?? Infinity) - totalIn(currency, [...booked, ...cheapest]);
  const picks = aim === 'bestRated' && spare > 0 ? choose(spare) : cheapest;
  return { picks, shortfall: Math.max(0, -spare) };
}
