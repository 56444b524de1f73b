import { useTranslation } from 'react-i18next';
import type { PushTopic } from '../../../domain/model/notifications';
import type { User } from '../../../domain/model/people';
import { Field } from '../../components/form/Field';
import { MenuGroup, MenuRow, SwitchRow } from '../../components/Menu';
import { useMe } from '../../hooks/useMe';
import { useMarked } from '../../hooks/useParcels';
import { useServices } from '../../hooks/useServices';
import { postMark } from '../../store/outbox';
import { usePushPermission } from '../../store/pushPermission';
import type { IconName } from '../../theme/symbols';

const ICONS: Record<PushTopic, IconName> = {
  requests: 'inbox-outline',
  bids: 'tag-outline',
  bookings: 'calendar-check-outline',
  payments: 'credit-card-outline',
  messages: 'message-text-outline',
  events: 'heart-outline',
};

const TRADE_TOPICS: PushTopic[] = ['bids', 'bookings', 'payments', 'messages'];

function topicsFor({ role, hasProviderProfile }: User): PushTopic[] {
  if (role === 'seeker') return ['events'];
  return hasProviderProfile ? ['requests', ...TRADE_TOPICS] : TRADE_TOPICS;
}

export function PushSwitches() {
  const { t } = useTranslation();
  const me = useMe();
  const { device } = useServices();
  const denied = usePushPermission(state => state.denied);
  const { mutedTopics } = useMarked('users', [me])?.[0] ?? me;
  const turn = (topic: PushTopic, on: boolean) => {
    const others = mutedTopics.filter(muted => muted !== topic);
    const fields = { mutedTopics: on ? others : [...others, topic] };
    return postMark({ collection: 'users', id: me.id, fields });
  };
  return (
    <Field hint={t('settings.notificationsHelp')}>
      <MenuGroup caption={t('settings.notifications')}>
        {denied && (
          <MenuRow
            icon="bell-off-outline"
            destructive
            title={t('settings.pushDenied')}
            subtitle={t('common.openSystemSettings')}
            onPress={device.openSystemSettings}
          />
        )}
        {topicsFor(me).map(topic => (
          <SwitchRow
            key={topic}
            icon={ICONS[topic]}
            title={t(`settings.topics.${topic}`)}
            subtitle={t(`settings.topicLines.${topic}`)}
            value={!mutedTopics.includes(topic)}
            onChange={on => turn(topic, on)}
          />
        ))}
      </MenuGroup>
    </Field>
  );
}
