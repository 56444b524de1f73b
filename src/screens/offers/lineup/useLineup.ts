import { useCallback, useState } from 'react';
import { suggestLineup, type Aim } from '../../../../domain/lineup';
import type { Bid } from '../../../../domain/model/bids';
import type { Event, PublishedNeed } from '../../../../domain/model/events';
import { isOutdated } from '../../../../domain/offers';
import type { Refusal, RefusalCode } from '../../../../domain/refusals';
import { recall, remember, useRemembered } from '../../../store/remembered';
import type { Spot } from './spots';

/** The ticked offer's id, by need. */
type Ticks = Partial<Record<string, string>>;

/** What only the server could tell of a provider, by their id. */
export type Barred = Partial<Record<string, RefusalCode>>;

interface Suggestion {
  aim: Aim;
  shortfall: number;
  /** What it was worked out from. Once that changes, it is no longer the optimum. */
  basis: string;
}

const BARS: RefusalCode[] = ['provider_busy', 'provider_gone', 'blocked'];

/** Why an offer cannot be ticked. */
export const obstacleTo = (bid: Bid, need: PublishedNeed, barred: Barred) =>
  isOutdated(bid, need) ? 'bid_outdated' : barred[bid.providerId];

export type LineupState = ReturnType<typeof useLineup>;

/** The organizer's ticks, which are kept on the phone between visits, and the ways to change them. */
export function useLineup(event: Event, spots: Spot[]) {
  const key = `lineup/${event.id}`;
  const ticks = useRemembered(state => state[key] as Ticks | undefined) ?? {};
  const [suggested, setSuggested] = useState<Suggestion | null>(null);
  const [setback, setSetback] = useState<{ bid: Bid; refusal: Refusal } | null>(null);
  const [barred, setBarred] = useState<Barred>({});

  const booked = spots.flatMap(({ booking }) => booking ?? []);
  const bookable = spots.map(({ need, offers }) =>
    offers.filter(bid => !obstacleTo(bid, need, barred)),
  );

  const basis = [
    event.budget,
    ...[...booked, ...bookable.flat()].map(({ id, price }) => id + price),
  ].join();

  const toggle = useCallback(
    ({ id, needId }: Bid) => {
      const before = recall<Ticks>(key);
      remember(key, { ...before, [needId]: before?.[needId] === id ? undefined : id });
      setSuggested(null);
      setSetback(null);
    },
    [key],
  );

  return {
    ticks,
    booked,
    barred,
    suggested: suggested?.basis === basis ? suggested : null,
    setback,
    toggle,
    picks: bookable.flatMap(offers => offers.find(bid => bid.id === ticks[bid.needId]) ?? []),
    suggest(aim: Aim) {
      const { picks, shortfall } = suggestLineup(aim, event, bookable, booked);
      remember(key, { ...ticks, ...Object.fromEntries(picks.map(bid => [bid.needId, bid.id])) });
      setSuggested({ aim, shortfall, basis });
      setSetback(null);
    },
    noteRefusal(bid: Bid, refusal: Refusal) {
      setSetback({ bid, refusal });
      if (BARS.includes(refusal.code)) setBarred({ ...barred, [bid.providerId]: refusal.code });
    },
    clearSetback: () => setSetback(null),
  };
}
