import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountKey, deviceKey } from '../services/storage/keys';

/** A store that is kept in AsyncStorage. `loadStoredState` hydrates it before the first paint. */
export function deviceStore<State extends object>(name: string, initial: State) {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  return create(persist(() => initial, { name: deviceKey(name), storage, skipHydration: true }));
}

/** A stored store that belongs to one account at a time. */
export function accountStore<State extends object>(name: string, initial: State) {
  const store = deviceStore(name, initial);
  return Object.assign(store, {
    async open(accountId: string) {
      store.persist.setOptions({ name: accountKey(accountId, name) });
      await store.persist.rehydrate();
    },
    /** Empties the store, and leaves what the account has stored for its next sign-in. */
    close() {
      store.persist.setOptions({ name: deviceKey(name) });
      store.setState(initial, true);
    },
  });
}
