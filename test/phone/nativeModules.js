// Only the native side of each library is replaced. Their JavaScript and the app's adapters run.
const { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } = require('react-native');
const { Networking } = require('./networking');
require('@rnmapbox/maps/setup-jest');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset leaves the API level undefined, which react-native-share treats as below 19.
if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);
Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

const createPickerModule = () => ({ open: jest.fn(), dismiss: jest.fn() });

Object.assign(NativeModules, {
  SourceCode: {
    getConstants: () => ({ scriptURL: 'http://127.0.0.1:8081/dev/phone/index.bundle' }),
  },
  Appearance: {
    getColorScheme: () => 'light',
    setColorScheme: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  Networking,
  PermissionsAndroid: { checkPermission: async () => false },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNCDatePicker: createPickerModule(),
  RNCTimePicker: createPickerModule(),
  RNCMaterialDatePicker: createPickerModule(),
  RNCMaterialTimePicker: createPickerModule(),
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNShare: { getConstants: () => ({}), open: jest.fn(), isBase64File: async () => true },
});

// The preset skips React Native's start-up code, which installs this global.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
