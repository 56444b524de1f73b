import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { openConnection } from '../../src/services/api/connection';
import { functionsUrlOf, PROJECT_ID, type Ports } from '../stack/ports';

export function emulatorConnection(host: string, ports: Ports, persistence: Persistence) {
  const connection = openConnection(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    functionsUrlOf(host, ports),
  );
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  return connection;
}
