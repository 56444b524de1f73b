import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createConnection, initializeClients } from '../../src/services/api/connection';
import { functionsUrlOf, PROJECT_ID, type Ports } from '../stack/ports';

export function createEmulatorConnection(
  host: string,
  ports: Ports,
  getPersistence: () => Persistence,
) {
  return createConnection(functionsUrlOf(host, ports), () => {
    const clients = initializeClients(
      { projectId: PROJECT_ID, apiKey: 'emulator' },
      getPersistence(),
    );
    connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(clients.firestore, host, ports.firestore);
    return clients;
  });
}
