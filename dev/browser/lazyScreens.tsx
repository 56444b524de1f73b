// Metro evaluates a screen's module on first use. Vite needs a dynamic import to defer one.
import { mapValues } from 'es-toolkit';
import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { useHasFirstFrame } from '../../src/hooks/useFirstFrame';
import type { ScreenTable } from '../../src/navigation/params';
import { SCREEN_TITLES } from '../../src/navigation/screenTitles';
import { MyEvents } from '../../src/screens/events/list/MyEvents';
import { Parties } from '../../src/screens/parties/Parties';
import { Requests } from '../../src/screens/requests/Requests';

interface Props {
  route: { name: keyof ScreenTable };
}

const useLoadedScreens = create<Partial<ScreenTable>>(() => ({
  MyEvents: () => MyEvents,
  Parties: () => Parties,
  Requests: () => Requests,
}));

async function loadAllScreens() {
  const { SCREENS } = await import('../../src/navigation/screens');
  useLoadedScreens.setState(SCREENS);
}

function LazyScreen(props: Props) {
  const getScreen = useLoadedScreens(screens => screens[props.route.name]);
  const needsAllScreens = useHasFirstFrame() || !getScreen;
  useEffect(() => {
    if (needsAllScreens) void loadAllScreens();
  }, [needsAllScreens]);
  return getScreen && createElement(getScreen() as ComponentType<Props>, props);
}

/** The app's screens. A launch on Home loads the others after its first frame. */
export const LAZY_SCREENS = mapValues(SCREEN_TITLES, () => () => LazyScreen) as ScreenTable;
