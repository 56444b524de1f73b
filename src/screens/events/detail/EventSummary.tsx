import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shownStatusOf } from '../../../../domain/eventGroups';
import { isOngoing } from '../../../../domain/eventStatus';
import type { Event } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { EventStatusPill } from '../EventStatusPill';

export function EventSummary({ event, now }: { event: Event; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { guestCount, budget, client, interestCount, cancellation } = event;
  return (
    <Card>
      <Row wrap>
        <EventStatusPill status={shownStatusOf(event, now)} />
        <Pill label={t(`events.visibility.${event.visibility}`)} tone="quiet" />
      </Row>
      <Text role="heading" aria-level={2} size="title">
        {event.title}
      </Text>
      {cancellation && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          title={t(`common.cancelReasons.${cancellation.reason}`)}
          text={cancellation.note || t('events.detail.wasCancelled')}
        />
      )}
      <Column>
        <Fact icon="calendar-outline">{format.span(event, event.timeZone)}</Fact>
        {event.place && <Fact icon="map-marker-outline">{event.place.city}</Fact>}
        <Fact icon="account-group-outline">{format.guestCount(guestCount)}</Fact>
        {budget !== null && (
          <Fact icon="wallet-outline">
            {t('events.detail.budget', { amount: format.money(budget, event.currency) })}
          </Fact>
        )}
        {client !== '' && (
          <Fact icon="account-tie-outline">{t('events.forClient', { client })}</Fact>
        )}
        {event.visibility === 'public' && event.status !== 'draft' && (
          <Fact icon="heart-outline">
            {t('events.detail.interested', {
              count: interestCount,
              figure: format.number(interestCount),
            })}
          </Fact>
        )}
      </Column>
      {event.description !== '' && <Text colour="quiet">{event.description}</Text>}
      {(event.status === 'draft' || isOngoing(event, now)) && (
        <Button
          kind="outlined"
          icon="pencil-outline"
          label={t('events.editEvent')}
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
        />
      )}
    </Card>
  );
}
