import { clearIntlResults } from '../../domain/intlCache';
import { endSignIn, watchSignIn } from '../services/api/auth';
import { writeMark } from '../services/api/marks';
import { eraseCache, openCache } from '../services/storage/cache';
import { useNetwork } from './network';
import { flushOutbox, useOutbox } from './outbox';
import { useRemembered } from './remembered';
import { deviceStore } from './stored';

/** Firebase Auth asks the network before it names the account, so the first paint uses this copy. */
export const useSession = deviceStore<{ accountId: string | null }>('session', { accountId: null });

const ACCOUNT_STORES = [useOutbox, useRemembered];

/** Loads what an account keeps on this device. */
export async function openAccount(accountId: string): Promise<void> {
  await Promise.all([openCache(accountId), ...ACCOUNT_STORES.map(store => store.open(accountId))]);
}

async function switchAccount(accountId: string | null) {
  if (accountId !== useSession.getState().accountId) {
    useSession.setState({ accountId: null });
    ACCOUNT_STORES.forEach(store => store.close());
    clearIntlResults();
    await eraseCache();
    if (!accountId) return;
    await openAccount(accountId);
    useSession.setState({ accountId });
  }
  void flushOutbox();
}

/** Keeps the session in step with Firebase Auth. A sign-in that merely expires keeps its drafts. */
export function followSignIn(): () => void {
  let switching = Promise.resolve();
  return watchSignIn(accountId => {
    switching = switching.then(() => switchAccount(accountId)).catch(console.error);
  });
}

/** Signs out, and erases the account's cache, drafts and queued writes from this device. */
export async function signOut(): Promise<void> {
  const { accountId } = useSession.getState();
  if (accountId && useNetwork.getState().online) {
    // A backend that cannot be reached must not keep anyone signed in.
    await writeMark({ collection: 'users', id: accountId, fields: { pushToken: null } }).catch(
      () => {},
    );
  }
  for (const store of ACCOUNT_STORES) {
    store.persist.clearStorage();
    store.close();
  }
  await endSignIn();
}
