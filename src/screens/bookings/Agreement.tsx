import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Engagement } from '../../../domain/model/engagements';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact, Figure } from '../../components/Fact';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Booking } from './useBooking';

export function TermsCard({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, currency, terms, event, availableFrom: startAt, availableTo: endAt } = engagement;
  const agreed = engagement.reconfirmFrom ?? event;
  return (
    <Card title={t('bookings.terms.title')}>
      <Figure strong label={t('bookings.terms.price')} value={format.money(price, currency)} />
      <Fact icon="clock-outline">
        {startAt === agreed.startAt && endAt === agreed.endAt
          ? t('bookings.terms.wholeEvent')
          : t('bookings.terms.hours', { hours: format.when({ ...agreed, startAt, endAt }) })}
      </Fact>
      {terms ? <Fact icon="text-box-outline">{terms}</Fact> : null}
    </Card>
  );
}

export function OccasionCard({ booking: { engagement, side } }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { event, eventId } = engagement;
  return (
    <Card title={t('bookings.event.title')}>
      <Fact icon="account-group-outline">{format.guestCount(event.guestCount)}</Fact>
      {event.description ? <Text size="small">{event.description}</Text> : null}
      {side === 'organizer' && (
        <Button
          kind="outlined"
          label={t('bookings.event.open')}
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      )}
    </Card>
  );
}
