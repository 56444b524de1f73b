import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { shownStatusOf } from '../../../../domain/eventGroups';
import { isOngoing } from '../../../../domain/eventStatus';
import { ListCard } from '../../../components/Card';
import { Fact, RowAddress } from '../../../components/Fact';
import { Meter } from '../../../components/Meter';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslator } from '../../../hooks/useTranslator';
import { EventStatusPill } from '../EventStatusPill';
import type { EventRow } from './eventRows';

export const EventCard = memo(function EventCard({ event }: { event: EventRow }) {
  const t = useTranslator();
  const format = useFormat();
  const navigation = useNavigation();
  const now = Date.now();
  const isDraft = event.status === 'draft';
  return (
    <ListCard
      title={event.title}
      subtitle={event.client && t('events.forClient', { client: event.client })}
      trailing={<EventStatusPill status={shownStatusOf(event, now)} />}
      onPress={() =>
        navigation.navigate(isDraft ? 'EventEditor' : 'EventDetail', { eventId: event.id })
      }
    >
      <Fact icon="calendar-outline">{format.span(event, event.timeZone)}</Fact>
      {event.place && <RowAddress address={event.place.formattedAddress} />}
      {isDraft && (
        <Fact icon="format-list-checks">
          {t('events.list.needCount', { count: event.openNeedCount })}
        </Fact>
      )}
      {isOngoing(event, now) && <BookingProgress event={event} />}
      {event.unsynced && (
        <Fact icon="cloud-sync-outline" tone="warning">
          {t('events.sync.waiting')}
        </Fact>
      )}
    </ListCard>
  );
});

function BookingProgress({ event }: { event: EventRow }) {
  const t = useTranslator();
  const booked = event.engagementIds.length;
  const count = booked + event.openNeedCount;
  if (count === 0) return null;
  const label = t('events.list.progress', { booked, count });
  return (
    <>
      <Fact icon="format-list-checks">{label}</Fact>
      <Meter share={booked / count} label={label} tone={booked === count ? 'success' : 'primary'} />
    </>
  );
}
