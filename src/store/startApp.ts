import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { speak } from '../i18n';
import { connect, type Connection } from '../services/api/connection';
import { followNetwork, useNetwork } from './network';
import { flushOutbox } from './outbox';
import { usePreferences } from './preferences';
import { openAccount, useSession } from './session';

/** Loads everything the first paint needs from the device. It resolves to a function that stops. */
export async function startApp(connection: Connection): Promise<() => void> {
  connect(connection);
  await Promise.all([usePreferences.persist.rehydrate(), useSession.persist.rehydrate()]);
  speak(usePreferences.getState().language);
  const { accountId } = useSession.getState();
  if (accountId) await openAccount(accountId);

  const stops = [
    usePreferences.subscribe(({ language }) => speak(language)),
    useNetwork.subscribe((now, before) => now.online && !before.online && flushOutbox()),
    followNetwork(),
    refreshNetworkOnForeground(),
  ];
  return () => stops.forEach(stop => stop());
}

/** iOS reports no connectivity changes to an app in the background. Returns an unsubscribe function. */
function refreshNetworkOnForeground(): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => subscription.remove();
}
