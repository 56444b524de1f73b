import NetInfo from '@react-native-community/netinfo';
import { browserLocalPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createApp } from '../../src/App';
import { signIn } from '../../src/services/api/auth';
import { createEmulatorConnection } from '../app/emulatorConnection';
import { localServices } from '../app/localServices';
import { PASSWORD } from '../logins';
import { portsFrom } from '../stack/ports';
import { browserDevice } from './browserDevice';
import { LAZY_SCREENS } from './lazyScreens';
import { isDenied } from './permissions';

// In Chromium, NetInfo listens only for a change in the kind of connection.
for (const change of ['online', 'offline']) addEventListener(change, () => NetInfo.refresh());

addEventListener('message', ({ origin, data }) => {
  if (origin !== location.origin || !data?.signInAs) return;
  history.replaceState(null, '', '/');
  void signIn({ email: data.signInAs, password: PASSWORD });
});

const ports = portsFrom(Number(process.env.BUNTING_PORT));
const connection = createEmulatorConnection(
  location.hostname,
  ports,
  () => browserLocalPersistence,
);
// The emulator keeps evaluating the listeners of a closed page unless its client is terminated.
addEventListener('pagehide', ({ persisted }) => {
  if (!persisted) void terminate(connection.firestore);
});
parent.postMessage('loaded');

export function createAppElement(device = browserDevice) {
  const App = createApp(localServices({ connection, device, screens: LAZY_SCREENS }, isDenied));
  // A phone knows its safe area at launch. Without one, the app would wait for a measurement.
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <App />
    </SafeAreaInsetsContext>
  );
}
