import {
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import type { Notification } from '../../../domain/model/notifications';
import { linking } from '../../navigation/linking';
import { postMark } from '../../store/outbox';

function targetOf({ targetPath }: Notification) {
  const state = getStateFromPath(targetPath, linking.config);
  return state && findFocusedRoute(state);
}

export function markRead({ id, read }: Notification): void {
  if (!read) void postMark({ collection: 'notifications', id, fields: { read: true } });
}

/** The screens that notifications lead to. */
export function useTargets() {
  const navigation = useNavigation();
  return useMemo(() => {
    function isShowing(notification: Notification) {
      const state = navigation.getState();
      const [shown, target] = [state && findFocusedRoute(state), targetOf(notification)];
      return shown?.name === target?.name && shallow(shown?.params, target?.params);
    }

    function open(notification: Notification) {
      markRead(notification);
      const target = targetOf(notification);
      // Navigating would hand the new subject to a screen of the same kind, with its half-typed form.
      if (target && !isShowing(notification))
        navigation.dispatch(StackActions.push(target.name, target.params));
    }

    return { isShowing, open };
  }, [navigation]);
}
