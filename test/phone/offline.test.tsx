import { screen } from '@testing-library/react-native';
import { publishEvent } from '../../src/services/api/events';
import {
  emitNativeEvent,
  expectNoText,
  expectText,
  fetchDocument,
  fetchOwnedDocuments,
  fillField,
  fixtures,
  launchApp,
  launchSignedIn,
  openLink,
  pressText,
  setConnected,
  signOutAndClose,
} from './driver';

const { email, ownerId, titles, draftId, draftPlan } = fixtures.offline;
const OFFLINE_BANNER = /^You're offline\./;
const UNSYNCED_LABEL = 'Saved on this phone, not synced yet';

async function expectAllTitles() {
  for (const title of titles) await expectText(title);
}

beforeEach(async () => {
  await launchSignedIn(email);
  await expectAllTitles();
});
afterEach(signOutAndClose);

test('three cached events show after an offline restart', async () => {
  await launchApp({ isConnected: false });

  await expectText(OFFLINE_BANNER);
  await expectAllTitles();
});

test('a connection that returned in the background is detected in the foreground', async () => {
  setConnected(false);
  await expectText(OFFLINE_BANNER);

  setConnected(true, { notify: false });
  emitNativeEvent('appState.change', 'active');

  await expectNoText(OFFLINE_BANNER);
});

test('when the connection drops during Save, exactly one draft syncs later', async () => {
  await pressText('New event');
  await fillField('Title', 'Rooftop birthday');
  await fillField('Guest count', '40');
  const realFetch = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    await realFetch(...request);
    setConnected(false);
    throw new TypeError('Network request failed');
  });

  await pressText('Save draft');
  await expectText(OFFLINE_BANNER);
  await expectText(UNSYNCED_LABEL);
  setConnected(true);
  await expectNoText(UNSYNCED_LABEL);

  expect(fetchSpy).toHaveBeenCalledTimes(2);
  const events = await fetchOwnedDocuments('events', ownerId);
  expect(events.filter(event => event.title === 'Rooftop birthday')).toHaveLength(1);
});

test('an offline edit of a draft that was published elsewhere is kept and offered', async () => {
  openLink(`plan/${draftId}`);
  await fillField('Title', 'Midsummer party');
  setConnected(false);
  await pressText('Save draft');
  await expectText(UNSYNCED_LABEL);

  // Bypasses the screens and the outbox, as another phone would.
  await publishEvent({ eventId: draftId, plan: draftPlan });
  setConnected(true);

  await expectText(/^The event was published from another device/);
  expect(await fetchDocument(`events/${draftId}`)).toMatchObject({
    status: 'open',
    title: draftPlan.title,
  });
  await pressText('Review');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Midsummer party');
});
