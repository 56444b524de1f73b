import type { FirestoreError } from 'firebase/firestore';
import { createStore } from 'zustand';
import type { Source } from './sources';

const revocationCount = createStore(() => 0);

/** Call this with the error of a listener that has already received a server snapshot. */
export function reportRevocation(error: FirestoreError): void {
  if (error.code === 'permission-denied') revocationCount.setState(count => count + 1);
}

/**
 * Resubscribes to `source` whenever the rules revoke a running listener. The SDK reports that error
 * at once, but buffers the same commit's changes until the next consistent snapshot, which the
 * backend need not send. A new subscription requests one.
 */
export function resubscribeOnRevocation<Data>(source: Source<Data>): Source<Data> {
  return {
    ...source,
    watch(onData, onError) {
      let unsubscribeFromSource = source.watch(onData, onError);
      const unsubscribeFromRevocations = revocationCount.subscribe(() => {
        unsubscribeFromSource();
        unsubscribeFromSource = source.watch(onData, onError);
      });
      return () => {
        unsubscribeFromRevocations();
        unsubscribeFromSource();
      };
    },
  };
}
