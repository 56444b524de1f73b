import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BID_STATUSES, type Bid } from '../../../domain/model/bids';
import { Blank } from '../../components/Blank';
import { ChipGroup } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { useCounts } from '../../hooks/useCounts';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { bidsBy } from '../../services/api/bids';
import { BookingRow } from '../bookings/BookingRow';
import { BidRow } from './BidRow';
import { useCancelledBookings } from './useCancelledBookings';

const FILTERS = ['all', ...BID_STATUSES] as const;

/** Every bid of the signed-in provider, newest first. Put it in a fixed `Screen`. */
export function MyBids({ header }: { header?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const bids = usePaged(bidsBy(me.id, filter));
  const cancelledBookings = useCancelledBookings(bids.data);
  const counts = useCounts(
    Object.fromEntries(FILTERS.map(name => [name, bidsBy(me.id, name)])),
    bids,
  );
  const choices = FILTERS.map(value => ({
    value,
    label: value === 'all' ? t('requests.filters.all') : t(`common.statuses.${value}`),
    count: counts[value],
  }));

  function renderRow(bid: Bid) {
    const cancelledBooking = cancelledBookings.get(bid.id);
    if (cancelledBooking) return <BookingRow engagement={cancelledBooking} side="provider" />;
    return <BidRow bid={bid} />;
  }

  return (
    <PagedList
      rowsPerScreen={3}
      list={bids}
      renderRow={renderRow}
      header={
        <>
          {header}
          <ChipGroup
            scrolls
            label={t('requests.myBids.filter')}
            choices={choices}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      blank={
        <Blank
          icon="tag-outline"
          title={filter === 'all' ? t('requests.myBids.none') : t('requests.myBids.noneHere')}
          help={t('requests.myBids.help')}
          action={{
            label: t('requests.myBids.seeRequests'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Requests' }),
          }}
        />
      }
    />
  );
}
