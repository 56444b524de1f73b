import { act, waitFor, within } from '@testing-library/react-native';
import { seededEmail } from '../../dev/logins';
import { SCREEN_TITLES } from '../../src/navigation/screenTitles';
import {
  expectText,
  findScreen,
  fixtures,
  getNavigation,
  launchSignedIn,
  launchApp,
  signOutAndClose,
} from './driver';

const { seed } = fixtures;
const WEDDING_TITLE = "Maya and Daniel's wedding";

/** For each account: a screen, a text that it shows once loaded, and its route params. */
const ACCOUNTS = [
  {
    name: 'a visitor',
    email: null,
    screens: [
      { name: 'Welcome', text: 'Say when, where and what you need.' },
      { name: 'SignIn', text: 'Forgot password?' },
      { name: 'SignUp', text: 'How will you use Bunting?' },
      { name: 'ForgotPassword', text: 'Forgot your password?', params: { email: '' } },
    ],
  },
  {
    name: 'a new account',
    email: fixtures.newcomerEmail,
    screens: [{ name: 'ProfileSetup', text: 'About you' }],
  },
  {
    name: 'a suspended account',
    email: fixtures.suspendedEmail,
    screens: [{ name: 'AccountClosed', text: 'This account is suspended' }],
  },
  {
    name: 'an organizer',
    email: seededEmail('owner'),
    screens: [
      { name: 'MyEvents', text: WEDDING_TITLE },
      { name: 'EventDetail', text: /^Okafor family ranch/, params: { eventId: seed.weddingId } },
      { name: 'EventEditor', text: 'Save changes', params: { eventId: seed.weddingId } },
      { name: 'LocationPicker', text: 'Use my current position' },
      { name: 'Offers', text: '$2,200.00', params: { needId: seed.musicNeedId } },
      {
        name: 'SideBySide',
        text: 'Price per guest',
        params: { needId: seed.musicNeedId, bidIds: seed.musicBidIds },
      },
      { name: 'Lineup', text: 'Lowest price', params: { eventId: seed.weddingId } },
      { name: 'EventMoney', text: '$12,000.00', params: { eventId: seed.weddingId } },
      { name: 'Payment', text: 'Deposit due', params: { engagementId: seed.unpaidBookingId } },
      {
        name: 'EngagementDetail',
        text: 'Agreed terms',
        params: { engagementId: seed.confirmedBookingId },
      },
      { name: 'Chat', text: /Tuesday at six/, params: { bidId: seed.confirmedBookingId } },
      { name: 'Profile', text: /^Lovely flowers/, params: { userId: seed.floristId } },
      { name: 'Notifications', text: new RegExp(WEDDING_TITLE) },
      { name: 'Settings', text: 'Change password' },
      { name: 'Assistant', text: 'How can I help?' },
      { name: 'ChangePassword', text: 'Current password' },
      { name: 'VerifyPhone', text: 'Earn the Phone verified mark' },
      { name: 'BlockedPeople', text: "You haven't blocked anyone" },
      { name: 'DeleteAccount', text: "This can't be undone" },
      { name: 'About', text: 'Credits' },
    ],
  },
  {
    name: 'a provider',
    email: seededEmail('performer'),
    screens: [
      { name: 'Requests', text: 'Hill Country spring gala' },
      { name: 'RequestDetail', text: '$2,200.00', params: { needId: seed.musicNeedId } },
      { name: 'Calendar', text: 'Events I can work at once' },
      { name: 'BidTemplates', text: 'Full evening' },
      { name: 'Earnings', text: "Dad's 70th birthday" },
      { name: 'EditProfile', text: 'Live band' },
      { name: 'Bookings', text: 'Eastside night market' },
      { name: 'Messages', text: 'Maya Okafor' },
      { name: 'MyProfile', text: 'The Velvet Armadillos' },
    ],
  },
  {
    name: 'a party seeker',
    email: seededEmail('seeker'),
    screens: [
      { name: 'Parties', text: 'Hill Country spring gala' },
      { name: 'Party', text: /Black tie, boots welcome/, params: { eventId: seed.galaId } },
      { name: 'Interested', text: 'Eastside night market' },
    ],
  },
];

function openScreen(name, params) {
  const navigation = getNavigation();
  const isTab = !navigation.getState().routeNames.includes(name);
  act(() => {
    if (navigation.getState().index > 0) navigation.popToTop();
    if (isTab) navigation.navigate('Tabs', { screen: name });
    else navigation.navigate(name, params);
  });
}

/** Strings whose nearest host ancestor is not a Text. A browser shows them; a phone does not. */
function findUnwrappedStrings(node, hostType) {
  if (typeof node === 'string') return ['Text', 'TextInput'].includes(hostType) ? [] : [node];
  const childHostType = typeof node.type === 'string' ? node.type : hostType;
  return node.children.flatMap(child => findUnwrappedStrings(child, childHostType));
}

test('every route has a test case', () => {
  const testedNames = ACCOUNTS.flatMap(({ screens }) => screens.map(({ name }) => name));
  expect(testedNames.sort()).toEqual(Object.keys(SCREEN_TITLES).sort());
});

describe.each(ACCOUNTS)('for $name', ({ email, screens }) => {
  beforeAll(async () => {
    if (email) return launchSignedIn(email);
    await launchApp();
    await findScreen('Welcome');
  });
  afterAll(signOutAndClose);

  test.each(screens)('$name renders', async ({ name, text, params }) => {
    openScreen(name, params);

    const root = await findScreen(name);
    await expectText(text, root);
    await waitFor(() =>
      expect(within(root).queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0),
    );
    expect(findUnwrappedStrings(root)).toEqual([]);
  });
});
