import { MapView, PointAnnotation } from '@rnmapbox/maps';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { NativeModules } from 'react-native';
import { formatMoney, parseAmount } from '../../domain/money';
import { instantToVenueTime } from '../../domain/time';
import { speak } from '../../src/i18n';
import { MissingSettings } from '../../src/screens/setup/MissingSettings';
import { phoneDevice } from '../../src/services/phone/phoneDevice';

const { ImagePicker, RNCGeolocation, RNMBXModule, RNShare } = NativeModules;
const { PinMap } = phoneDevice;
const refusedAs = code => ({ refusal: { code } });

beforeAll(() => speak('en'));
afterEach(cleanupAsync);

test('the map starts with telemetry off, and its pin moves on a drag or a tap', async () => {
  const onMovePin = jest.fn();
  render(<PinMap pin={{ lat: 30, lng: -97 }} label="Map" onMovePin={onMovePin} />);
  const map = await waitFor(() => screen.UNSAFE_getByType(MapView));
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  map.props.onPress({ geometry: { coordinates: [-97.1, 30.1] } });
  screen
    .UNSAFE_getByType(PointAnnotation)
    .props.onDragEnd({ geometry: { coordinates: [-97.2, 30.2] } });
  expect(onMovePin.mock.calls).toEqual([[{ lat: 30.1, lng: -97.1 }], [{ lat: 30.2, lng: -97.2 }]]);
});

test('photos arrive as base64, so no Blob is needed; backing out gives none; denial is a refusal', async () => {
  const answer = response => {
    ImagePicker.launchImageLibrary.mockImplementationOnce((_, reply) => reply(response));
    return phoneDevice.pickPhotos(5);
  };
  expect(await answer({ assets: [{ uri: 'file:///a.jpg', fileSize: 3, base64: '/9j/' }] })).toEqual(
    [{ uri: 'file:///a.jpg', bytes: 3, base64: '/9j/' }],
  );
  expect(await answer({ didCancel: true })).toEqual([]);
  await expect(answer({ errorCode: 'permission' })).rejects.toMatchObject(
    refusedAs('photos_denied'),
  );
});

test('the current position is a point, or a refusal that tells denial from failure', async () => {
  const answer = reply => {
    RNCGeolocation.getCurrentPosition.mockImplementationOnce((_, ...callbacks) =>
      reply(...callbacks),
    );
    return phoneDevice.currentPosition();
  };
  const failWith = code => answer((_, fail) => fail({ code, PERMISSION_DENIED: 1 }));
  expect(await answer(succeed => succeed({ coords: { latitude: 30, longitude: -97 } }))).toEqual({
    lat: 30,
    lng: -97,
  });
  await expect(failWith(1)).rejects.toMatchObject(refusedAs('location_denied'));
  await expect(failWith(3)).rejects.toMatchObject(refusedAs('location_unknown'));
});

test('a file goes to the share sheet under its own name, and closing the sheet is no failure', async () => {
  RNShare.open.mockResolvedValue({ success: false });
  await phoneDevice.share({
    title: 'Payments',
    fileName: 'payments.csv',
    mimeType: 'text/csv',
    base64: 'YQ==',
  });
  expect(RNShare.open.mock.calls[0][0]).toMatchObject({
    urls: ['data:text/csv;base64,YQ=='],
    filenames: ['payments.csv'],
  });
});

test('amounts parse and show without formatToParts', () => {
  expect(new Intl.NumberFormat().formatToParts).toBeUndefined();
  expect(formatMoney(parseAmount('1.200,50', 'USD', 'es-ES').minor, 'USD', 'en-US')).toBe(
    '$1,200.50',
  );
});

test('a Kolkata time converts on an engine that knows only Asia/Calcutta', () => {
  expect(() => new Intl.DateTimeFormat('en', { timeZone: 'Asia/Kolkata' })).toThrow(RangeError);
  expect(instantToVenueTime(Date.parse('2031-06-14T12:00Z'), 'Asia/Kolkata')).toBe(
    '2031-06-14T17:30',
  );
});

test.each([
  ['en', 0, '0 reviews'],
  ['en', 1, '1 review'],
  ['es', 1, '1 reseña'],
  ['es', 2, '2 reseñas'],
])('%s selects the plural form for %d without Intl.PluralRules', (lng, count, expected) => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(t('common.reviewCount', { lng, count })).toBe(`(${expected})`);
});

test('a release build names the settings that it lacks', () => {
  render(<MissingSettings names={['FIREBASE_API_KEY', 'TERMS_URL']} />);
  expect(screen.getByText(/FIREBASE_API_KEY, TERMS_URL/)).toBeOnTheScreen();
});
