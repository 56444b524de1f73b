import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Blank } from '../../components/Blank';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './useNotifications';
import { useTargets } from './useTargets';

export function Notifications() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { role } = useMe();
  const { list, hasUnread, markAll } = useNotifications();
  const { open } = useTargets();
  return (
    <Screen fixed>
      <PagedList
        list={list}
        header={
          hasUnread && (
            <ActionButton
              kind="outlined"
              icon="check-all"
              compact
              label={t('notifications.markAllRead')}
              action={markAll}
            />
          )
        }
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            age={format.ago(notification.createdAt, now)}
            onOpen={open}
          />
        )}
        blank={
          <Blank
            icon="bell-outline"
            title={t('notifications.blank.title')}
            help={t(
              role === 'seeker' ? 'notifications.blank.seekerHelp' : 'notifications.blank.help',
            )}
          />
        }
      />
    </Screen>
  );
}
