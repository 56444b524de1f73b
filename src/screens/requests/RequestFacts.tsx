import { useTranslation } from 'react-i18next';
import type { Offer } from '../../../domain/bidding';
import type { Clash } from '../../../domain/clashes';
import type { Match } from '../../../domain/model/bids';
import { coverageOf, HOUR } from '../../../domain/time';
import { Fact, Figure } from '../../components/Fact';
import { useFormat } from '../../hooks/useFormat';

/** A request's size and distance in words. */
export function useRequestWords({ event, distanceKm }: Match) {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    guests: t('requests.guests', {
      count: event.guestCount,
      guests: format.number(event.guestCount),
    }),
    distance:
      distanceKm === 0
        ? t('requests.inTown')
        : t('requests.away', { distance: format.distance(distanceKm) }),
  };
}

export function BudgetCap({ request: { need, event } }: { request: Match }) {
  const { t } = useTranslation();
  const format = useFormat();
  return need.budgetCap === null ? (
    <Figure label={t('requests.cap')} value={t('requests.noCap')} />
  ) : (
    <Figure strong label={t('requests.cap')} value={format.money(need.budgetCap, event.currency)} />
  );
}

export function ClashMark({ clash }: { clash: Clash | null }) {
  const { t } = useTranslation();
  if (!clash) return null;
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
  const { t } = useTranslation();
  const format = useFormat();
  if (offer.currency !== event.currency)
    return (
      <Fact icon="cash-multiple">
        {t('requests.bid.otherCurrency', { currency: event.currency })}
      </Fact>
    );
  if (need.budgetCap === null || offer.price <= need.budgetCap) return null;
  return (
    <Fact icon="alert-outline" tone="warning">
      {t('requests.bid.overCap', {
        excess: format.money(offer.price - need.budgetCap, offer.currency),
      })}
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
  const { t } = useTranslation();
  const format = useFormat();
  const [covered, whole] = [coverageOf(offer, event), event.endAt - event.startAt];
  return (
    <Fact icon="clock-check-outline" tone={covered === whole ? 'success' : 'warning'}>
      {t('requests.bid.covers', {
        covered: format.number(covered / HOUR),
        whole: format.number(whole / HOUR),
      })}
    </Fact>
  );
}
