import { BUNTING_PORT } from '@env';
import { AppRegistry, NativeModules } from 'react-native';
import { name } from '../../app.json';
import { App } from '../../src/App';
import { phonePersistence } from '../../src/services/api/phonePersistence';
import { phoneDevice } from '../../src/services/phone/phoneDevice';
import { emulatorConnection } from '../app/emulatorConnection';
import { localServices } from '../app/localServices';
import { DEV_PORT, portsFrom } from '../stack/ports';

// The emulators run on the machine that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const connection = emulatorConnection(
  hostname,
  portsFrom(Number(BUNTING_PORT || DEV_PORT)),
  phonePersistence(),
);
const services = localServices(connection, phoneDevice);

export const DebugApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => DebugApp);
