import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Blank } from '../../components/Blank';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { SPACE } from '../../theme/tokens';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './useNotifications';
import { useTargets } from './useTargets';

export function Notifications() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { role } = useMe();
  const { list, hasUnread, markAll } = useNotifications();
  const { openTarget } = useTargets();
  return (
    <Screen fixed>
      <PagedList
        list={list}
        header={
          hasUnread && (
            <Column style={styles.tools}>
              <ActionButton
                kind="plain"
                icon="check-all"
                label={t('notifications.markAllRead')}
                action={markAll}
              />
            </Column>
          )
        }
        renderRow={notification => (
          <NotificationRow
            notification={notification}
            age={format.ago(notification.createdAt, now)}
            onOpen={openTarget}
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

const styles = StyleSheet.create({ tools: { alignItems: 'flex-end', marginVertical: -SPACE.s } });
