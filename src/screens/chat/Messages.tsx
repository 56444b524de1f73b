import { useTranslation } from 'react-i18next';
import { isOrganizer } from '../../../domain/roles';
import { Blank } from '../../components/Blank';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { usePaged } from '../../hooks/usePaged';
import { useMarked, useParcels } from '../../hooks/useParcels';
import { threadsOf } from '../../services/api/threads';
import { isRefused } from '../../store/outbox';
import { ThreadCard } from './ThreadCard';
import { UnsentNotice } from './UnsentNotice';

export function Messages() {
  const { t } = useTranslation();
  const me = useMe();
  const format = useFormat();
  const now = useNow();
  const threads = usePaged(threadsOf(me.id));
  const data = useMarked('threads', threads.data);
  const unsent = useParcels('sendMessage');
  const refused = unsent.filter(isRefused);
  return (
    <Screen fixed>
      <PagedList
        list={{ ...threads, data }}
        header={unsent.length > 0 && <UnsentNotice parcels={refused.length ? refused : unsent} />}
        renderRow={thread => <ThreadCard thread={thread} when={format.ago(thread.lastAt, now)} />}
        blank={
          <Blank
            icon="message-text-outline"
            title={t('chat.list.emptyTitle')}
            help={t(isOrganizer(me.role) ? 'chat.list.organizerHelp' : 'chat.list.providerHelp')}
          />
        }
      />
    </Screen>
  );
}
