import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { Linking, Modal } from 'react-native';
import { PASSWORD, seededEmail } from '../../dev/logins';
import { DebugApp } from '../../dev/phone';
import { connection } from '../../src/services/api/connection';
import { signOut } from '../../src/store/session';

// The whole app, from its debug entry point, on the seeded emulators. These tests change no data.

configure({ asyncUtilTimeout: 40_000 });
jest.setTimeout(240_000);

const sees = async text => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const tap = async text => fireEvent.press((await screen.findAllByText(text)).at(-1));
const follow = path =>
  act(() =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) =>
      listener({ url: `bunting://${path}` }),
    ),
  );

async function startAs(login) {
  render(<DebugApp />);
  await tap('Sign in');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), seededEmail(login));
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await tap('Sign in');
}

let errors;
beforeEach(() => {
  errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  Linking.addEventListener.mockReset().mockReturnValue({ remove() {} });
  Linking.getInitialURL.mockResolvedValue(null);
});

afterEach(async () => {
  await act(signOut);
  await sees('Create account');
  // Firestore's listeners update the app whenever the server answers, which is outside `act`.
  expect(errors.mock.calls.filter(([message]) => !/\bact\(/.test(message))).toEqual([]);
  errors.mockRestore();
});

afterAll(() => deleteApp(connection().auth.app));

test('an organizer goes from Home to an event’s offers, and Back closes only the dialog', async () => {
  await startAs('owner');
  await sees('Needs your action');
  await tap("Maya and Daniel's wedding");
  await sees(/^Okafor family ranch.*Dripping Springs/);
  await tap('Performance');
  await sees('3 offers');

  await tap('Accept');
  await sees('$440.00');
  act(() => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitFor(() => expect(screen.queryByText('$440.00')).toBeNull());
  await sees('3 offers');

  await follow('plan');
  await sees('Guest count');
});

test('a provider reads a request, a booking and a chat, and follows links', async () => {
  await startAs('performer');
  await tap('Hill Country spring gala');
  await sees('Submit bid');

  await follow('bookings');
  await tap('Eastside night market');
  await sees('Agreed terms');
  await follow('messages');
  await tap('Maya Okafor');
  await sees(/Do you know “At Last”/);
  await follow('calendar');
  await sees('Events I can work at once');
  await follow('settings');
  await sees('Change password');
});

test('a party seeker opens a public event', async () => {
  await startAs('seeker');
  await tap('Hill Country spring gala');
  await sees(/Black tie, boots welcome/);
});
