import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useNetwork } from './network';

/** Keeps `useNetwork` up to date. Returns an unsubscribe function. */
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
