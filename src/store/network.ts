import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetwork = create(() => ({ online: true }));

export const useOnline = () => useNetwork(state => state.online);

export function followNetwork(): () => void {
  // NetInfo would poll a Google address. Whether Bunting can be reached shows in its own calls.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ online: isConnected !== false }),
  );
}
