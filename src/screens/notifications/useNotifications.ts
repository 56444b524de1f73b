import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { useMarked } from '../../hooks/useParcels';
import {
  markAllRead,
  notificationsOf,
  unreadNotifications,
} from '../../services/api/notifications';

export function useNotifications() {
  const { id } = useMe();
  const paged = usePaged(notificationsOf(id));
  const rows = useMarked('notifications', paged.data);
  // It may lie beyond the rows that are loaded.
  const [newestUnread] = useLive(unreadNotifications(id).first(1)).data ?? [];
  const markAll = useAction(() => newestUnread && markAllRead({ upTo: newestUnread.createdAt }));
  return { list: { ...paged, data: rows }, hasUnread: newestUnread !== undefined, markAll };
}
