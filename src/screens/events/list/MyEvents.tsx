import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_GROUPS, groupOf, type EventGroup } from '../../../../domain/eventGroups';
import { Blank } from '../../../components/Blank';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chips';
import { Column } from '../../../components/Layout';
import { Caption } from '../../../components/Menu';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useMe } from '../../../hooks/useMe';
import { NeedsYourAction } from '../../todo/NeedsYourAction';
import { useTasks } from '../../todo/useTasks';
import { ClientFilter, type Client } from './ClientFilter';
import { EventCard } from './EventCard';
import type { EventRow } from './eventRows';
import { RefusedDraft } from './RefusedDraft';
import { useMyEvents } from './useMyEvents';

export function MyEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const [group, setGroup] = useState<EventGroup | null>(null);
  const [client, setClient] = useState<Client | null>(null);
  const { list, countOf, parcels, hasEvents } = useMyEvents(group, client?.clientKey ?? null);
  const todo = useTasks();
  const create = { label: t('events.newEvent'), onPress: () => navigation.navigate('EventEditor') };
  const isNewcomer = !hasEvents && list.data !== undefined;
  // The empty state has its own button, so a footer shown while loading could vanish during a tap.
  const isLoading = list.data === undefined && !list.refusal;
  const hasFooter = !isLoading && !isNewcomer;

  const groups = EVENT_GROUPS.map(value => ({
    value,
    label: t(`events.groups.${value}`),
    count: countOf(value),
  })).filter(({ value, count }) => count !== 0 || value === group);

  const header = (
    <>
      {parcels.map(parcel => (
        <RefusedDraft key={parcel.requestId} parcel={parcel} />
      ))}
      <NeedsYourAction {...todo} />
      {hasEvents && role === 'planner' && <ClientFilter value={client} onChange={setClient} />}
      {hasEvents && (
        <ChipGroup
          scrolls
          label={t('events.list.statusFilter')}
          choices={[{ value: null, label: t('events.list.all') }, ...groups]}
          value={group}
          onChange={setGroup}
        />
      )}
    </>
  );
  const blank = isNewcomer ? (
    <Blank
      icon="calendar-star"
      title={t('events.list.first.title')}
      help={t('events.list.first.help')}
      action={create}
    />
  ) : (
    <Blank
      icon="calendar-search"
      title={t('events.list.none.title')}
      help={t('events.list.none.help')}
    />
  );
  const headsGroup = (event: EventRow) =>
    !group && list.data?.find(other => groupOf(other) === groupOf(event)) === event;

  return (
    <Screen fixed footer={hasFooter && <Button icon="plus" {...create} />}>
      <PagedList
        rowsPerScreen={todo.tasks.length > 1 ? 2 : 3}
        list={list}
        header={header}
        blank={blank}
        renderRow={event => (
          <Column>
            {headsGroup(event) && <Caption>{t(`events.groups.${groupOf(event)}`)}</Caption>}
            <EventCard event={event} />
          </Column>
        )}
      />
    </Screen>
  );
}
