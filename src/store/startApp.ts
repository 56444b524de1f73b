import { speak } from '../i18n';
import { connect, type Connection } from '../services/api/connection';
import { followNetwork, useNetwork } from './network';
import { flushOutbox } from './outbox';
import { usePreferences } from './preferences';
import { followSignIn, openAccount, useSession } from './session';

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
    followSignIn(),
  ];
  return () => stops.forEach(stop => stop());
}
