import { useMemo } from 'react';
import type { Notification } from '../../../domain/model/notifications';
import { usePathNavigation } from '../../navigation/usePathNavigation';
import { postMark } from '../../store/outbox';

export function markRead({ id, read }: Notification): void {
  if (!read) void postMark({ collection: 'notifications', id, fields: { read: true } });
}

/** The screens that notifications lead to. */
export function useTargets() {
  const { isPathFocused, openPath } = usePathNavigation();
  return useMemo(
    () => ({
      isTargetFocused: ({ targetPath }: Notification) => isPathFocused(targetPath),
      openTarget(notification: Notification) {
        markRead(notification);
        openPath(notification.targetPath);
      },
    }),
    [isPathFocused, openPath],
  );
}
