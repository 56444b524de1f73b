import NetInfo from '@react-native-community/netinfo';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { emulatorConnection } from '../app/emulatorConnection';
import { localServices } from '../app/localServices';
import { portsFrom } from '../stack/ports';
import { browserDevice } from './browserDevice';

// In Chromium, NetInfo listens only for a change in the kind of connection.
for (const change of ['online', 'offline']) addEventListener(change, () => NetInfo.refresh());

const ports = portsFrom(Number(location.port));
const connection = emulatorConnection(location.hostname, ports, browserLocalPersistence);

createRoot(document.getElementById('root')!).render(
  <App services={localServices(connection, browserDevice)} />,
);
