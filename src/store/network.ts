import NetInfo from '@react-native-community/netinfo';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

export const useNetwork = create(() => ({ online: true }));

/** Every button and listener reads `online`, and a context is cheaper to mount than a subscription. */
export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export function followNetwork(): () => void {
  // NetInfo would poll a Google address. Whether Bunting can be reached shows in its own calls.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ online: isConnected !== false }),
  );
}
