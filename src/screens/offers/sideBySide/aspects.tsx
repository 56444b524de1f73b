import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Bid } from '../../../../domain/model/bids';
import type { PublishedNeed } from '../../../../domain/model/events';
import { excessOf } from '../../../../domain/offers';
import { coverageOf } from '../../../../domain/time';
import { Rating } from '../../../components/Rating';
import { Text } from '../../../components/Text';
import type { Format } from '../../../hooks/useFormat';
import { PhotoStrip } from '../../profiles/PhotoStrip';
import { Terms } from '../Terms';
import { hoursCovered } from '../wording';

/** One row of the comparison. */
export interface Aspect {
  label: string;
  cell(bid: Bid): ReactNode;
  /** The offer that beats every other here, and the word for that. */
  best?: { bidId: string; label: string };
}

export function aspectsOf(bids: Bid[], need: PublishedNeed, format: Format): Aspect[] {
  const roomy = bids.length < 3;
  const oneCurrency = new Set(bids.map(({ currency }) => currency)).size === 1;

  function bestBy(merit: (bid: Bid) => number, label: string) {
    const best = bids.find(bid => bids.every(other => other === bid || merit(bid) > merit(other)));
    return best && { bidId: best.id, label };
  }

  return [
    {
      label: t('offers.price'),
      cell: bid => (
        <>
          <Text size={roomy ? 'title' : 'body'} weight="bold">
            {format.money(bid.price, bid.currency)}
          </Text>
          {excessOf(bid, need) > 0 && (
            <Text size="caption" weight="semibold" colour="warning">
              {t('offers.sideBySide.overCap')}
            </Text>
          )}
        </>
      ),
      best: oneCurrency ? bestBy(bid => -bid.price, t('offers.sideBySide.lowest')) : undefined,
    },
    {
      label: t('offers.sideBySide.perGuest'),
      cell: bid => format.money(Math.round(bid.price / need.event.guestCount), bid.currency),
    },
    {
      label: t('offers.sideBySide.hours'),
      cell: bid => hoursCovered(bid, format).share,
      best: bestBy(bid => coverageOf(bid, bid.event), t('offers.sideBySide.most')),
    },
    {
      label: t('offers.sideBySide.distance'),
      cell: bid => format.distance(bid.distanceKm),
      best: bestBy(bid => -Math.round(bid.distanceKm), t('offers.sideBySide.nearest')),
    },
    {
      label: t('offers.rating'),
      cell: bid => <Rating of={bid.provider} />,
      best: bestBy(bid => bid.provider.ratingAvg, t('offers.sideBySide.highest')),
    },
    {
      label: t('offers.sideBySide.jobs'),
      cell: bid => format.number(bid.provider.completedCount),
      best: bestBy(bid => bid.provider.completedCount, t('offers.sideBySide.most')),
    },
    {
      label: t('offers.sideBySide.terms'),
      cell: bid => <Terms terms={bid.terms} length={roomy ? 140 : 80} />,
    },
    {
      label: t('offers.sideBySide.photos'),
      cell: bid =>
        !bid.provider.deleted && <PhotoStrip userId={bid.providerId} count={roomy ? 2 : 1} />,
    },
  ];
}
