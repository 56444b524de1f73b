import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { useHasFirstFrame } from '../hooks/useFirstFrame';
import { HOME_SCREENS } from './homeScreens';
import type { ScreenTable } from './params';

interface Props {
  route: { name: keyof ScreenTable };
}

const useLoadedScreens = create<Partial<ScreenTable>>(() => HOME_SCREENS);

async function loadAllScreens() {
  const { ALL_SCREENS } = await import('./allScreens');
  useLoadedScreens.setState(ALL_SCREENS);
}

/** Renders the screen of `route`. A launch loads only the Home screens before its first frame. */
export function RouteScreen(props: Props) {
  const getScreen = useLoadedScreens(screens => screens[props.route.name]);
  const needsAllScreens = useHasFirstFrame() || !getScreen;
  useEffect(() => {
    if (needsAllScreens) void loadAllScreens();
  }, [needsAllScreens]);
  return getScreen && createElement(getScreen() as ComponentType<Props>, props);
}
