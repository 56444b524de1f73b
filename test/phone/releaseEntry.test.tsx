import { deleteApp, getApps } from 'firebase/app';
import ReactNative from 'react-native';
import { connection } from '../../src/services/api/connection';

jest.mock('@env', () => jest.requireActual('../release/bundles').TEST_SETTINGS);

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Evaluates the release entry point, and returns the component provider that it registers. */
function loadComponentProvider() {
  const registerComponent = jest.fn();
  jest.spyOn(ReactNative, 'AppRegistry', 'get').mockReturnValue({ registerComponent });
  jest.requireActual('../../index');
  return registerComponent.mock.lastCall[1];
}

test('a second Android activity uses the Firebase clients of the first', () => {
  const provideComponent = loadComponentProvider();
  provideComponent();
  const expectedAuth = connection().auth;

  provideComponent();

  expect(connection().auth).toBe(expectedAuth);
});
