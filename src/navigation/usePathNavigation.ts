import {
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { useMe } from '../hooks/useMe';
import { tabsFor } from './access';
import { LINK_CONFIG } from './linking';

function findRoute(path: string) {
  const state = getStateFromPath(path, LINK_CONFIG);
  return state && findFocusedRoute(state);
}

/** Navigates by the paths of links and notifications. Call it in a screen of the root stack. */
export function usePathNavigation() {
  const navigation = useNavigation();
  const { role } = useMe();

  return useMemo(() => {
    function isPathFocused(path: string) {
      const state = navigation.getState();
      const [focused, target] = [state && findFocusedRoute(state), findRoute(path)];
      return focused?.name === target?.name && shallow(focused?.params, target?.params);
    }

    /** Does nothing if `path` is unknown or names a screen that the role does not have. */
    function openPath(path: string) {
      const target = findRoute(path);
      if (!target || isPathFocused(path)) return;
      if (tabsFor(role).some(tab => tab === target.name)) {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: target.name }));
      } else if (navigation.getState()?.routeNames.some(name => name === target.name)) {
        // `navigate` would reuse a focused screen of the same name, along with its form state.
        navigation.dispatch(StackActions.push(target.name, target.params));
      }
    }

    return { isPathFocused, openPath };
  }, [navigation, role]);
}
