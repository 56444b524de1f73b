import { BUNTING_PORT } from '@env';
import { AppRegistry, NativeModules } from 'react-native';
import { name } from '../../app.json';
import { createApp } from '../../src/App';
import { SETTINGS } from '../../src/config/settings';
import { SCREENS } from '../../src/navigation/screens';
import { phonePersistence } from '../../src/services/api/phonePersistence';
import { phoneDevice } from '../../src/services/phone/phoneDevice';
import { createEmulatorConnection } from '../app/emulatorConnection';
import { localServices } from '../app/localServices';
import { DEV_PORT, portsFrom } from '../stack/ports';
import { MissingTokenNotice } from './MissingTokenNotice';

// The emulators run on the machine that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const connection = createEmulatorConnection(
  hostname,
  portsFrom(Number(BUNTING_PORT || DEV_PORT)),
  phonePersistence,
);
const PinMap = SETTINGS.MAPBOX_ACCESS_TOKEN ? phoneDevice.PinMap : MissingTokenNotice;
const services = localServices({
  connection,
  device: { ...phoneDevice, PinMap },
  screens: SCREENS,
});

export const createDebugApp = () => createApp(services);

AppRegistry.registerComponent(name, createDebugApp);
