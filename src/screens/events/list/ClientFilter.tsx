import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event } from '../../../../domain/model/events';
import { PickerBox } from '../../../components/form/PickerBox';
import { MenuRow } from '../../../components/Menu';
import { Sheet } from '../../../components/Sheet';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { Waiting } from '../../../components/Waiting';
import { useMe } from '../../../hooks/useMe';
import { usePaged } from '../../../hooks/usePaged';
import { eventsByClient } from '../../../services/api/events';

export type Client = Pick<Event, 'client' | 'clientKey'>;

interface Props {
  value: Client | null;
  onChange(client: Client | null): void;
}

export function ClientFilter({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const choose = (client: Client | null) => {
    setChoosing(false);
    onChange(client);
  };
  return (
    <>
      <PickerBox
        label={t('events.list.clientFilter')}
        icon="account-filter-outline"
        text={value?.client ?? t('events.list.allClients')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('events.list.clientFilter')} onClose={() => setChoosing(false)}>
          <Clients value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function Clients({ value, onChange }: Props) {
  const { t } = useTranslation();
  const events = usePaged(eventsByClient(useMe().id));
  const clients = new Map(events.data?.map(event => [event.clientKey, event]));
  return (
    <>
      {[null, ...clients.values()].map(choice => (
        <MenuRow
          key={choice?.clientKey ?? ''}
          icon={choice?.clientKey === value?.clientKey ? 'check-circle' : 'circle-outline'}
          title={choice?.client ?? t('events.list.allClients')}
          onPress={() => onChange(choice)}
        />
      ))}
      {!events.data && <Waiting live={events} />}
      {events.data?.length === 0 && <Text colour="quiet">{t('events.list.noClients')}</Text>}
      <ShowMore list={events} label={t('events.list.moreClients')} />
    </>
  );
}
