import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { notificationIdOf, threadId } from '../../../domain/model/chat';
import { useLive } from '../../hooks/useLive';
import { useMe } from '../../hooks/useMe';
import { threadOn } from '../../services/api/threads';
import { postMark } from '../../store/outbox';

function followAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState === 'active';

/** Marks a thread and its notification as read, once its newest message is before the reader. */
export function useReadMark(bidId: string, newestShownAt = 0): void {
  const me = useMe();
  const [thread] = useLive(threadOn(bidId, me.id)).data ?? [];
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(followAppState, isInFront);
  const shown = thread && thread.unreadCount > 0 && thread.lastAt <= newestShownAt;
  const readUpTo = shown && focused && inFront ? thread.lastAt : null;
  const id = threadId(bidId, me.id);

  useEffect(() => {
    if (readUpTo === null) return;
    void postMark({ collection: 'threads', id, fields: { unreadCount: 0 } });
    void postMark({
      collection: 'notifications',
      id: notificationIdOf({ id }),
      fields: { read: true },
    });
  }, [id, readUpTo]);
}
