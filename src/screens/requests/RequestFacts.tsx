import type { Offer } from '../../../domain/bidding';
import type { Clash } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { excessOf } from '../../../domain/offers';
import { Fact, Figure } from '../../components/Fact';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { hoursCovered } from '../offers/wording';

/** A request's size and distance in words. */
export function useRequestWords({ event, distanceKm }: Match) {
  const t = useTranslator();
  const format = useFormat();
  return {
    guests: format.guestCount(event.guestCount),
    distance:
      distanceKm === 0
        ? t('requests.inTown')
        : t('requests.away', { distance: format.distance(distanceKm) }),
  };
}

export function BudgetCap({ request: { need, event } }: { request: Match }) {
  const t = useTranslator();
  const format = useFormat();
  return need.budgetCap === null ? (
    <Figure label={t('requests.cap')} value={t('requests.noCap')} />
  ) : (
    <Figure strong label={t('requests.cap')} value={format.money(need.budgetCap, event.currency)} />
  );
}

export function ClashMark({ clash }: { clash: Clash }) {
  const t = useTranslator();
  return (
    <Fact icon="calendar-alert" tone="warning">
      {t(`requests.clashes.${clash}`)}
    </Fact>
  );
}

/** Marks a price that is over the cap, or that cannot be compared with it. */
export function PriceMark({
  offer,
  request: { need, event },
}: {
  offer: Pick<Offer, 'price' | 'currency'>;
  request: Match;
}) {
  const t = useTranslator();
  const format = useFormat();
  if (offer.currency !== event.currency)
    return (
      <Fact icon="cash-multiple">
        {t('requests.bid.otherCurrency', { currency: event.currency })}
      </Fact>
    );
  const excess = excessOf(offer, { ...need, event });
  if (excess === 0) return null;
  return (
    <Fact icon="alert-outline" tone="warning">
      {t('requests.bid.overCap', { excess: format.money(excess, offer.currency) })}
    </Fact>
  );
}

export function CoverMark({
  offer,
  request: { event },
}: {
  offer: Pick<Offer, 'availableFrom' | 'availableTo'>;
  request: Match;
}) {
  const { whole, sentence } = hoursCovered({ ...offer, event }, useFormat());
  return (
    <Fact icon="clock-check-outline" tone={whole ? 'success' : 'warning'}>
      {sentence}
    </Fact>
  );
}
