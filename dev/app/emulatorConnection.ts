import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { Connection } from '../../src/services/api/connection';
import { functionsUrlOf, PROJECT_ID, type Ports } from '../stack/ports';

export function emulatorConnection(
  host: string,
  ports: Ports,
  persistence: Persistence,
): Connection {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  return { auth, firestore, functionsUrl: functionsUrlOf(host, ports) };
}
