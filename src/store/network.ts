import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useNetwork = create(() => ({ online: true }));

/** Every button and listener reads `online`, and a context is cheaper to mount than a subscription. */
export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export function followNetwork(): () => void {
  // NetInfo would poll a Google address. Whether Bunting can be reached shows in its own calls.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ online: isConnected !== false }),
  );
  // iOS reports no connectivity changes to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
