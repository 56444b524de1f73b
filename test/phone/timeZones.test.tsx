import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { instantToVenueTime, venueTimeToInstant } from '../../domain/time';
import { getDeviceTimeZone } from '../../src/i18n/locale';
import {
  expectText,
  fetchDocument,
  fillField,
  findScreen,
  fixtures,
  launchSignedIn,
  openLink,
  pressLabel,
  pressText,
  signOutAndClose,
} from './driver';

const { email, romeId, sydneyId, azoresId, tokyoId, tokyoBidId } = fixtures.timeZones;

// A native picker shows and returns instants in the zone that it is given, or else in the phone's.
const toInstant = (wallClock, timeZone = getDeviceTimeZone()) =>
  venueTimeToInstant(wallClock, timeZone).epochMs;
const toWallClock = (epochMs, timeZone = getDeviceTimeZone()) =>
  instantToVenueTime(epochMs, timeZone);

async function pickOnAndroid(part, wallClock) {
  const picker = part === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
  picker.dismiss.mockClear();
  picker.open.mockImplementationOnce(async ({ timeZoneName }) => ({
    action: `${part}SetAction`,
    timestamp: toInstant(wallClock, timeZoneName),
  }));
  await pressLabel(new RegExp(`^Start, ${part}`));
  await waitFor(() => expect(picker.dismiss).toHaveBeenCalled());
  const [{ value, timeZoneName }] = picker.open.mock.lastCall;
  return toWallClock(value, timeZoneName);
}

async function pickOnIos(part, wallClock) {
  await pressLabel(new RegExp(`^Start, ${part}`));
  const picker = screen.UNSAFE_getByType('RNDateTimePicker');
  const { date, timeZoneName } = picker.props;
  fireEvent(picker, 'change', { nativeEvent: { timestamp: toInstant(wallClock, timeZoneName) } });
  await pressText('Done');
  return toWallClock(date, timeZoneName);
}

/** Sets the start's date or time picker to `wallClock`, and returns what it opened on. */
const pickStart = Platform.select({ android: pickOnAndroid, ios: pickOnIos });

beforeEach(() => launchSignedIn(email));
afterEach(signOutAndClose);

describe(`on a phone in ${getDeviceTimeZone()}`, () => {
  test('16:00 in Rome is stored as 14:00Z and shown with its zone', async () => {
    openLink(`plan/${romeId}`);

    await pickStart('date', '2031-06-14T12:00');
    await pickStart('time', '2031-06-14T16:00');
    await pressText('Publish');

    await findScreen('EventDetail');
    await expectText(/Jun 14, 2031 · 4:00\sPM.*GMT\+2/);
    const event = await fetchDocument(`events/${romeId}`);
    expect(event.startAt).toBe(Date.parse('2031-06-14T14:00Z'));
  });

  test('the picker opens a Sydney event at 22:00Z on 09:00 of the next day', async () => {
    openLink(`plan/${sydneyId}`);

    expect(await pickStart('date', '2031-02-13T09:00')).toBe('2031-02-12T09:00');
  });

  test('a time that the venue’s clocks skip is refused', async () => {
    openLink(`plan/${azoresId}`);

    await pickStart('date', '2031-03-30T19:00');
    await pickStart('time', '2031-03-30T00:30');
    await pressText('Save draft');

    await expectText(/clocks.*skip/i);
  });

  test('renaming a Tokyo event keeps its time and flags no bid', async () => {
    openLink(`plan/${tokyoId}`);

    await fillField('Title', 'Lantern night');
    await pressText('Save changes');

    await findScreen('EventDetail');
    expect(await fetchDocument(`events/${tokyoId}`)).toMatchObject({
      title: 'Lantern night',
      startAt: Date.parse('2031-05-10T10:00Z'),
    });
    expect(await fetchDocument(`bids/${tokyoBidId}`)).toMatchObject({ changed: false });
  });
});
