import { useEffect, useEffectEvent } from 'react';
import type { Notification } from '../../../domain/model/notifications';
import { useHasFirstFrame } from '../../hooks/useFirstFrame';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useOnline } from '../../store/network';
import { usePushPermission } from '../../store/pushPermission';
import { showToast } from '../../store/toast';
import { markRead, useTargets } from './useTargets';
import { sentenceOf } from './wording';

/** Registers for push, toasts one that arrives in the foreground, and opens one that is tapped. */
export function usePush(): void {
  const services = useServices();
  const push = useHasFirstFrame() ? services.push : undefined;
  const online = useOnline();
  const format = useFormat();
  const { isTargetFocused, openTarget } = useTargets();

  useEffect(() => {
    if (!online) return;
    push?.register().then(
      answer => usePushPermission.setState({ denied: answer === 'denied' }),
      // Tried again with the next connection or start. The in-app list fills meanwhile.
      console.warn,
    );
  }, [push, online]);

  const onTap = useEffectEvent(openTarget);
  const onArrival = useEffectEvent((notification: Notification) => {
    if (isTargetFocused(notification)) return markRead(notification);
    showToast(`${notification.eventTitle}: ${sentenceOf(notification, format)}`, {
      kind: 'news',
      onPress: () => openTarget(notification),
    });
  });

  useEffect(() => push?.onMessage(notification => onArrival(notification)), [push]);
  useEffect(() => push?.onOpen(notification => onTap(notification)), [push]);
}
