import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore';
import {
  DeviceEventEmitter,
  FlatList,
  Linking,
  NativeModules,
  Platform,
  ScrollView,
} from 'react-native';
import { PASSWORD } from '../../dev/logins';
import { createDebugApp } from '../../dev/phone';
import { PROJECT_ID } from '../../dev/stack/ports';
import { signIn } from '../../src/services/api/auth';
import { signOut } from '../../src/store/session';
import { hideToast } from '../../src/store/toast';

// Drives the whole app, from its debug entry point, against the emulators.

configure({ asyncUtilTimeout: 30_000 });

export const VIEWPORT = { x: 0, y: 0, width: 390, height: 844 };

const allFixtures = JSON.parse(process.env.PHONE_FIXTURES);
export const fixtures = { ...allFixtures.shared, ...allFixtures[Platform.OS] };

// Assertions read through a second client, so the app's listeners and cache cannot answer them.
const adminApp = initializeApp({ projectId: PROJECT_ID }, 'admin');
const adminFirestore = getFirestore(adminApp);
const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
connectFirestoreEmulator(adminFirestore, host, Number(port), { mockUserToken: 'owner' });

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  // A count query cannot be cancelled, and Jest fails the run if the SDK logs its rejection after this.
  setLogLevel('silent');
});

/** Starts the app with whatever the device has stored. `url` is the link that launches it. */
export async function launchApp({ url = null, isConnected = true } = {}) {
  await cleanupAsync();
  setConnected(isConnected);
  Linking.getInitialURL.mockResolvedValue(url);
  const DebugApp = createDebugApp();
  render(<DebugApp />);
}

export async function launchSignedIn(email) {
  await launchApp();
  await findScreen('Welcome');
  await signIn({ email, password: PASSWORD });
  await waitFor(() => expect(getRootScreen().props.route.name).not.toBe('Welcome'));
}

export async function signOutAndClose() {
  await signOut();
  await findScreen('Welcome');
  await cleanupAsync();
  hideToast();
}

export const emitNativeEvent = (name, payload) => act(() => DeviceEventEmitter.emit(name, payload));

export const openLink = path => emitNativeEvent('url', { url: `bunting://${path}` });

/** With `notify` false the app receives no event, as when iOS has suspended it. */
export function setConnected(isConnected, { notify = true } = {}) {
  const state = {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    isInternetReachable: isConnected,
  };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  if (notify) emitNativeEvent('netInfo.networkStatusDidChange', state);
}

const measuredLists = new WeakSet();

/** Jest has no layout, and a list that was never measured renders only its first rows. */
function measureLists(root) {
  for (const list of root.findAllByType(FlatList)) {
    if (measuredLists.has(list.instance)) continue;
    measuredLists.add(list.instance);
    const { onLayout, onContentSizeChange } = list.findByType(ScrollView).props;
    onLayout({ nativeEvent: { layout: VIEWPORT } });
    onContentSizeChange(VIEWPORT.width, VIEWPORT.height);
  }
}

/** Waits for `text`, within `root` if one is given, and resolves to all its matches. */
export function expectText(text, root = screen.UNSAFE_root) {
  return waitFor(() => {
    measureLists(root);
    return within(root).getAllByText(text);
  });
}

export const expectNoText = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Presses the last match, which is the topmost one. */
export const pressText = async text => fireEvent.press((await expectText(text)).at(-1));

export const pressLabel = async label => fireEvent.press(await screen.findByLabelText(label));

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const isScreen = ({ props }) => Boolean(props.route && props.navigation);

const getRootScreen = () => screen.UNSAFE_root.findAll(isScreen, { deep: false })[0];

export const getNavigation = () => getRootScreen().props.navigation;

export const getStackNames = () =>
  getNavigation()
    .getState()
    .routes.map(route => route.name);

export function findScreen(name) {
  const isMatch = node => isScreen(node) && node.props.route.name === name;
  return waitFor(() => {
    const [match] = screen.UNSAFE_root.findAll(isMatch, { deep: false });
    if (!match) throw new Error(`Screen ${name} is not mounted`);
    return match;
  });
}

export const fetchDocument = async path => (await getDoc(doc(adminFirestore, path))).data();

export async function fetchOwnedDocuments(collectionName, ownerId) {
  const owned = query(collection(adminFirestore, collectionName), where('ownerId', '==', ownerId));
  return (await getDocs(owned)).docs.map(snapshot => snapshot.data());
}
