import { unreadNotifications } from '../services/api/notifications';
import { unreadThreads } from '../services/api/threads';
import { useLive } from './useLive';
import { useMe } from './useMe';
import { useMarked } from './useParcels';

const MOST_SHOWN = 9;

function badgeFor(rows: unknown[] = []) {
  if (rows.length === 0) return undefined;
  return rows.length > MOST_SHOWN ? `${MOST_SHOWN}+` : String(rows.length);
}

/** The text of the two unread badges, or undefined where there is nothing new. */
export function useUnread() {
  const { id } = useMe();
  const notifications = useLive(unreadNotifications(id).first(MOST_SHOWN + 1));
  const threads = useLive(unreadThreads(id).first(MOST_SHOWN + 1));
  return {
    notifications: badgeFor(
      useMarked('notifications', notifications.data)?.filter(({ read }) => !read),
    ),
    threads: badgeFor(
      useMarked('threads', threads.data)?.filter(({ unreadCount }) => unreadCount > 0),
    ),
  };
}
