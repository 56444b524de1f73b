import { useTranslation } from 'react-i18next';
import { otherSide, partyId } from '../../../domain/model/engagements';
import { reviewsShowAt } from '../../../domain/workflow';
import { Caption } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { StaleNotice } from '../../components/Waiting';
import { useFormat } from '../../hooks/useFormat';
import { useLive } from '../../hooks/useLive';
import { reviewReceived, reviewWritten } from '../../services/api/reviews';
import { OtherMove } from './MoveButton';
import { ReviewCard } from './ReviewCard';
import type { Booking } from './useBooking';

/** Both sides' reviews of a completed engagement, as far as this side may read them. */
export function BookingReviews({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { engagement, side, now, otherName } = booking;
  const { id, reviewedBy } = engagement;
  const myId = partyId(engagement, side);
  const [mine, theirs] = [reviewedBy.includes(side), reviewedBy.includes(otherSide(side))];
  const written = useLive(mine ? reviewWritten(id, myId) : null);
  const received = useLive(theirs ? reviewReceived(id, myId) : null);
  if (!mine && !theirs && !booking.can('review')) return null;

  const showAt = reviewsShowAt(engagement);
  const hidden = !(mine && theirs) && now < showAt;
  return (
    <>
      <Caption>{t('bookings.review.heading')}</Caption>
      <StaleNotice live={received.refusal ? received : written} />
      {[...(received.data ?? []), ...(written.data ?? [])].map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {hidden && (
        <Notice
          icon="eye-off-outline"
          text={t(`bookings.review.notes.${mine ? 'mine' : theirs ? 'theirs' : 'neither'}`, {
            date: format.instant(showAt, 'shortDay'),
            name: otherName,
          })}
        />
      )}
      <OtherMove booking={booking} move="review" />
    </>
  );
}
