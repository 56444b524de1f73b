import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bid } from '../../../../domain/model/bids';
import { Blank } from '../../../components/Blank';
import { PagedList } from '../../../components/PagedList';
import { Loaded, Screen } from '../../../components/Screen';
import { combineLive } from '../../../hooks/combineLive';
import { useLive, type Live } from '../../../hooks/useLive';
import { useMe } from '../../../hooks/useMe';
import type { ScreenProps } from '../../../navigation/params';
import { bookedForEvent, eventById, needsOfEvent } from '../../../services/api/events';
import { pendingOffersOfEvent } from '../../../services/api/offers';
import { useMarkSeen } from '../useMarkSeen';
import { BookDialog } from './BookDialog';
import { LineupFooter } from './LineupFooter';
import { shownOffers, SpotCard } from './SpotCard';
import { spotsOf } from './spots';
import { Suggestions } from './Suggestions';
import { useLineup } from './useLineup';

type Records = Parameters<typeof spotsOf>;

export function Lineup({
  route: {
    params: { eventId },
  },
}: ScreenProps<'Lineup'>) {
  const { id } = useMe();
  const live = combineLive<Records>(
    useLive(eventById(eventId)),
    useLive(needsOfEvent(id, eventId)),
    useLive(pendingOffersOfEvent(id, eventId)),
    useLive(bookedForEvent(id, eventId)),
  );
  return (
    <Loaded live={live}>{records => <Board key={eventId} live={live} records={records} />}</Loaded>
  );
}

function Board({ live, records }: { live: Live<unknown>; records: Records }) {
  const { t } = useTranslation();
  const [event, needs, offers, bookings] = records;
  const spots = useMemo(
    () => spotsOf(event, needs, offers, bookings),
    [event, needs, offers, bookings],
  );
  const lineup = useLineup(event, spots);
  const [booking, setBooking] = useState<Bid[] | null>(null);
  const [unfolded, setUnfolded] = useState<Partial<Record<string, boolean>>>({});
  const fold = useCallback(
    (id: string) => setUnfolded(before => ({ ...before, [id]: !before[id] })),
    [],
  );
  useMarkSeen(spots.flatMap(spot => shownOffers(spot, lineup.ticks[spot.id], unfolded[spot.id])));

  return (
    <Screen
      fixed
      footer={
        spots.length > 0 && (
          <LineupFooter
            event={event}
            lineup={lineup}
            hasOffers={spots.some(spot => spot.offers.length > 0)}
            onBook={() => setBooking(lineup.picks)}
          />
        )
      }
    >
      <PagedList
        rowsPerScreen={2}
        list={{ ...live, data: spots, hasMore: false, loadMore() {} }}
        header={<Suggestions event={event} spots={spots} lineup={lineup} />}
        blank={
          <Blank
            icon="playlist-remove"
            title={t('lineup.blank.title')}
            help={t('lineup.blank.help')}
          />
        }
        renderRow={spot => (
          <SpotCard
            spot={spot}
            tickedId={lineup.ticks[spot.id]}
            unfolded={unfolded[spot.id]}
            barred={lineup.barred}
            onToggle={lineup.toggle}
            onFold={fold}
          />
        )}
      />
      {booking && (
        <BookDialog
          offers={booking}
          currency={event.currency}
          lineup={lineup}
          onClose={() => setBooking(null)}
        />
      )}
    </Screen>
  );
}
