import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalOfCompletion } from '../../../../domain/eventEnding';
import { pendingBidsOn } from '../../../../domain/eventImpact';
import { isLive, isOngoing } from '../../../../domain/eventStatus';
import type { EventRecords } from '../../../../domain/model/events';
import { Button } from '../../../components/Button';
import { MenuGroup, MenuRow } from '../../../components/Menu';
import { Loaded, Screen } from '../../../components/Screen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/params';
import { PlaceCard } from '../../places/PlaceCard';
import { useEventRecords } from '../useEventRecords';
import { EventSummary } from './EventSummary';
import { ManageEvent } from './ManageEvent';
import { MarkComplete } from './MarkComplete';
import { NeedCards } from './NeedCards';
import { Timeline } from './Timeline';

export function EventDetail({ route: { params } }: ScreenProps<'EventDetail'>) {
  return (
    <Loaded live={useEventRecords(params.eventId)}>
      {records => <EventPage key={params.eventId} records={records} />}
    </Loaded>
  );
}

const EventPage = memo(function EventPage({ records }: { records: EventRecords }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { event, needs, engagements } = records;
  const eventId = event.id;
  const published = event.status !== 'draft';
  const ongoing = isOngoing(event, now);
  const completionRefusal = refusalOfCompletion(event, engagements, now);
  const markComplete = <MarkComplete records={records} refusal={completionRefusal} />;
  const hasOffers = ongoing && pendingBidsOn(needs) > 0;

  return (
    <Screen
      footer={completionRefusal ? hasOffers && <ReviewOffers records={records} /> : markComplete}
    >
      <EventSummary event={event} now={now} />
      <NeedCards records={records} ongoing={ongoing} />
      {published && (
        <MenuGroup>
          {ongoing && (
            <MenuRow
              icon="playlist-check"
              title={t('events.detail.lineup')}
              subtitle={t('events.detail.lineupHelp')}
              onPress={() => navigation.navigate('Lineup', { eventId })}
            />
          )}
          <MenuRow
            icon="wallet-outline"
            title={t('events.detail.money')}
            subtitle={t('events.detail.moneyHelp')}
            onPress={() => navigation.navigate('EventMoney', { eventId })}
          />
        </MenuGroup>
      )}
      {event.place && <PlaceCard place={event.place} />}
      {published && <Timeline eventId={eventId} />}
      <ManageEvent records={records} now={now} />
      {completionRefusal && isLive(event) && (ongoing || engagements.length > 0) && markComplete}
    </Screen>
  );
});

/** Opens the one need that has offers, or the lineup when several do. */
function ReviewOffers({ records: { event, needs } }: { records: EventRecords }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first, second] = needs.filter(need => pendingBidsOn([need]) > 0);
  const open = () =>
    first && !second
      ? navigation.navigate('Offers', { needId: first.id })
      : navigation.navigate('Lineup', { eventId: event.id });
  return (
    <Button
      label={t('events.detail.reviewOffers', { count: pendingBidsOn(needs) })}
      onPress={open}
    />
  );
}
