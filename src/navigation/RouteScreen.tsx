import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { useHasFirstFrame } from '../hooks/useFirstFrame';
import * as homeScreens from './homeScreens';
import type { ScreenName, ScreenProps, TabName } from './params';

type Screens = { [Name in ScreenName]: ComponentType<ScreenProps<Name>> } & Record<
  TabName,
  ComponentType
>;

interface Props {
  route: { name: keyof Screens };
}

const useLoadedScreens = create<{ screens: Partial<Screens> }>(() => ({ screens: homeScreens }));

async function loadAllScreens() {
  const screens: Screens = await import('./allScreens');
  useLoadedScreens.setState({ screens });
}

/** Renders the screen of `route`. A launch loads only the Home screens before its first frame. */
export function RouteScreen(props: Props) {
  const Screen = useLoadedScreens(({ screens }) => screens[props.route.name]);
  const needsAllScreens = useHasFirstFrame() || !Screen;
  useEffect(() => {
    if (needsAllScreens) void loadAllScreens();
  }, [needsAllScreens]);
  return Screen && createElement(Screen as ComponentType<Props>, props);
}
