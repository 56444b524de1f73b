import { useTranslation } from 'react-i18next';
import { otherSide, type Engagement } from '../../../domain/model/engagements';
import { Card } from '../../components/Card';
import { PersonLink } from '../../components/PersonLink';
import { Loaded, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/params';
import { engagementById } from '../../services/api/engagements';
import { ThreadPreview } from '../chat/ThreadPreview';
import { EngagementPayments } from '../payments/EngagementPayments';
import { ShareBooking } from '../payments/ShareBooking';
import { PlaceCard } from '../places/PlaceCard';
import { OccasionCard, TermsCard } from './Agreement';
import { BookingReviews } from './BookingReviews';
import { CancelBooking } from './CancelBooking';
import { CancellationCard } from './CancellationCard';
import { ChangeCard } from './ChangeCard';
import { MoveButton, OtherMove } from './MoveButton';
import { ProblemCard } from './ProblemCard';
import { ReportProblem } from './ReportProblem';
import { StatusCard } from './StatusCard';
import { useBooking } from './useBooking';

export function EngagementDetail({ route }: ScreenProps<'EngagementDetail'>) {
  const { t } = useTranslation();
  const live = useLive(engagementById(route.params.engagementId));
  return (
    <Loaded live={live} gone={{ title: t('bookings.gone.title'), help: t('bookings.gone.help') }}>
      {engagement => (
        // Cancelling is at the foot of the page and its outcome at the head, so the page starts over.
        <Detail
          key={`${engagement.id} ${engagement.status === 'cancelled'}`}
          engagement={engagement}
        />
      )}
    </Loaded>
  );
}

function Detail({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const booking = useBooking(engagement);
  const { side, other, next } = booking;
  return (
    <Screen footer={next && <MoveButton key={next.move} booking={booking} {...next} />}>
      <ChangeCard booking={booking} />
      <StatusCard booking={booking} />
      <CancellationCard booking={booking} />
      <ProblemCard booking={booking} />
      {engagement.status === 'delivered' && <ReportProblem booking={booking} />}
      {engagement.status === 'completed' && <BookingReviews booking={booking} />}
      <Card>
        <PersonLink person={other} size={60}>
          <Text size="small" colour="quiet">
            {t(`bookings.party.${otherSide(side)}`)}
          </Text>
        </PersonLink>
      </Card>
      <ThreadPreview bidId={engagement.bidId} />
      <TermsCard engagement={engagement} />
      <OccasionCard booking={booking} />
      <PlaceCard place={engagement.event.place} />
      <EngagementPayments engagement={engagement} />
      <OtherMove booking={booking} move="payBalance" />
      <ShareBooking engagement={engagement} />
      {booking.can('cancel') && <CancelBooking booking={booking} />}
    </Screen>
  );
}
