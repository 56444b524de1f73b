import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BidCard, BidMenu, type StatedBidProps } from './BidCard';

/** Request Detail once the bid has been accepted, declined, withdrawn or has expired. */
export function EndedBid({ request, bid, summary, onEdit }: StatedBidProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accepted = bid.status === 'accepted';
  const booked = accepted && request.need.cancelledBidId !== bid.id;
  const openBooking = () => navigation.navigate('EngagementDetail', { engagementId: bid.id });

  const footer = request.open ? (
    <Button label={t('requests.bid.again')} onPress={onEdit} />
  ) : (
    accepted && <Button label={t('requests.bid.viewBooking')} onPress={openBooking} />
  );
  return (
    <Screen footer={footer}>
      {request.open && (
        <Notice
          text={
            request.need.cancelledBidId
              ? t('requests.detail.reopened')
              : t('requests.detail.stillOpen')
          }
        />
      )}
      {!request.open && !booked && (
        <Notice icon="lock-outline" text={t('requests.detail.closed')} />
      )}
      <BidCard request={request} bid={bid} />
      <BidMenu bid={bid}>
        {accepted && request.open && (
          <MenuRow
            icon="calendar-check-outline"
            title={t('requests.bid.viewBooking')}
            onPress={openBooking}
          />
        )}
      </BidMenu>
      {summary}
    </Screen>
  );
}
