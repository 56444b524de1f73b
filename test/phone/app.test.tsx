import { MapView, PointAnnotation } from '@rnmapbox/maps';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, NativeModules, Platform } from 'react-native';
import sharp from 'sharp';
import { PASSWORD, seededEmail } from '../../dev/logins';
import { clearIntlResults } from '../../domain/intlCache';
import { linkTo } from '../../domain/links';
import { getLocale } from '../../src/i18n/locale';
import { writeCache } from '../../src/services/storage/cache';
import { addressOf } from '../../src/services/api/connection';
import {
  expectNoText,
  expectText,
  fetchOwnedDocuments,
  fillField,
  findScreen,
  fixtures,
  getNavigation,
  getStackNames,
  launchApp,
  launchSignedIn,
  openLink,
  pressText,
  signOutAndClose,
  VIEWPORT,
} from './driver';

const { seed, provider } = fixtures;
const OWNER_EMAIL = seededEmail('owner');

afterEach(signOutAndClose);

async function submitSignIn(email, password = PASSWORD) {
  await pressText('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

describe('links', () => {
  test('a link that launches the app opens its screen above Home', async () => {
    await launchSignedIn(provider.email);

    await launchApp({ url: 'bunting://calendar' });

    await findScreen('Calendar');
    expect(getStackNames()).toEqual(['Tabs', 'Calendar']);
  });

  test('a link that arrives during an outdated first frame opens after the remount', async () => {
    await launchSignedIn(provider.email);
    writeCache('intlResults', { 'deviceLocale 0': 'en-NZ' });
    await cleanupAsync();
    clearIntlResults();
    const frameCallbacks = [];
    const frameSpy = jest
      .spyOn(globalThis, 'requestAnimationFrame')
      .mockImplementation(callback => frameCallbacks.push(callback));
    await launchApp();
    await findScreen('Tabs');
    expect(getLocale('en')).toBe('en-NZ');

    openLink('settings');
    frameSpy.mockRestore();
    frameCallbacks.forEach(callback => requestAnimationFrame(callback));

    await waitFor(() => expect(getLocale('en')).not.toBe('en-NZ'));
    await waitFor(() => expect(getStackNames()).toEqual(['Tabs', 'Settings']));
  });

  test('a link that arrives while signed out opens after sign-in', async () => {
    await launchApp();
    await findScreen('Welcome');

    openLink('calendar');
    await submitSignIn(provider.email);

    await findScreen('Calendar');
    expect(getStackNames()).toEqual(['Tabs', 'Calendar']);
  });

  test('a link to a tab closes the screens above the tabs', async () => {
    await launchSignedIn(provider.email);
    openLink('calendar');
    await findScreen('Calendar');

    openLink('messages');

    await findScreen('Messages');
    expect(getStackNames()).toEqual(['Tabs']);
  });

  test.each([
    ['an unknown path', 'nowhere'],
    ['a screen of another role', 'plan'],
    ['an id with an escaped slash', 'people/a%2Fb'],
  ])('a link to %s is ignored', async (_, path) => {
    await launchSignedIn(provider.email);

    openLink(path);

    expect(getStackNames()).toEqual(['Tabs']);
  });
});

describe('modals', () => {
  const DEPOSIT = '$440.00';

  beforeEach(async () => {
    await launchSignedIn(OWNER_EMAIL);
    openLink(linkTo.offers(seed.musicNeedId));
    await expectText('$2,200.00');
    await pressText('Accept');
    await expectText(DEPOSIT);
  });

  test('the back button closes a dialog and keeps its screen', async () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    await expectNoText(DEPOSIT);
    expect(getStackNames()).toEqual(['Tabs', 'Offers']);
  });

  test('a dialog is still open after a link has covered its screen', async () => {
    openLink('notifications');
    await findScreen('Notifications');
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(Platform.OS === 'ios');

    act(() => getNavigation().popTo('Offers', { needId: seed.musicNeedId }));

    await expectText(DEPOSIT);
  });
});

test('the back button closes a sheet and keeps its screen', async () => {
  await launchSignedIn(provider.email);
  openLink('calendar');
  await pressText('Events I can work at once');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  expect(getStackNames()).toEqual(['Tabs', 'Calendar']);
});

test('a tap on the map moves the pin when the map sends no drag events', async () => {
  await launchSignedIn(OWNER_EMAIL);
  openLink('plan');
  await pressText('Choose on the map');
  await pressText('Austin');
  const map = await waitFor(() => screen.UNSAFE_getByType(MapView));
  fireEvent(map.children[0], 'layout', { nativeEvent: { layout: VIEWPORT } });

  const roundRock = [-97.679, 30.508];
  act(() => map.props.onPress({ geometry: { coordinates: roundRock } }));

  await expectText(/^Round Rock, Texas/);
  expect(screen.UNSAFE_getByType(PointAnnotation).props.coordinate).toEqual(roundRock);
});

test('a photo with EXIF orientation 8 and GPS uploads without a Blob and is stored upright, without GPS', async () => {
  const jpeg = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 8 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg()
    .toBuffer();
  const asset = { uri: 'file:///portrait.jpg', base64: jpeg.toString('base64') };
  NativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce((_, callback) =>
    callback({ assets: [asset] }),
  );
  await launchSignedIn(provider.email);
  openLink(linkTo.profile(provider.id));

  await pressText('Add photos');

  const photo = await waitFor(async () => {
    const photos = await fetchOwnedDocuments('photos', provider.id);
    expect(photos).toHaveLength(1);
    return photos[0];
  });
  const response = await fetch(addressOf(photo.url));
  const { width, height, exif } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect({ width, height, exif }).toEqual({ width: 600, height: 800, exif: undefined });
});

test('the appearance chosen in Settings also applies to system views', async () => {
  const { setColorScheme } = NativeModules.Appearance;
  await launchSignedIn(provider.email);
  openLink('settings');

  await pressText('Dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await pressText('System');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

describe('screen readers', () => {
  test('an error is announced', async () => {
    await launchApp();

    await submitSignIn(provider.email, 'wrong password');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "The e-mail or password isn't right.",
      ),
    );
  });

  test('a switch has a native accessibility label', async () => {
    await launchSignedIn(provider.email);

    openLink('settings');

    expect(await screen.findByLabelText('Payments')).toHaveProp('accessibilityLabel', 'Payments');
  });
});
