import { About } from '../screens/account/About';
import { AccountClosed } from '../screens/account/AccountClosed';
import { BlockedPeople } from '../screens/account/BlockedPeople';
import { ChangePassword } from '../screens/account/ChangePassword';
import { DeleteAccount } from '../screens/account/DeleteAccount';
import { EditProfile } from '../screens/account/EditProfile';
import { ProfileSetup } from '../screens/account/ProfileSetup';
import { Settings } from '../screens/account/Settings';
import { VerifyPhone } from '../screens/account/VerifyPhone';
import { Assistant } from '../screens/assistant/Assistant';
import { ForgotPassword } from '../screens/auth/ForgotPassword';
import { SignIn } from '../screens/auth/SignIn';
import { SignUp } from '../screens/auth/SignUp';
import { Welcome } from '../screens/auth/Welcome';
import { Bookings } from '../screens/bookings/Bookings';
import { EngagementDetail } from '../screens/bookings/EngagementDetail';
import { Chat } from '../screens/chat/Chat';
import { Messages } from '../screens/chat/Messages';
import { EventDetail } from '../screens/events/detail/EventDetail';
import { EventEditor } from '../screens/events/editor/EventEditor';
import { MyEvents } from '../screens/events/list/MyEvents';
import { Notifications } from '../screens/notifications/Notifications';
import { Lineup } from '../screens/offers/lineup/Lineup';
import { Offers } from '../screens/offers/Offers';
import { SideBySide } from '../screens/offers/sideBySide/SideBySide';
import { Interested } from '../screens/parties/Interested';
import { Parties } from '../screens/parties/Parties';
import { Party } from '../screens/parties/Party';
import { Earnings } from '../screens/payments/Earnings';
import { EventMoney } from '../screens/payments/EventMoney';
import { Payment } from '../screens/payments/Payment';
import { LocationPicker } from '../screens/places/LocationPicker';
import { MyProfile } from '../screens/profiles/MyProfile';
import { Profile } from '../screens/profiles/Profile';
import { Calendar } from '../screens/requests/calendar/Calendar';
import { RequestDetail } from '../screens/requests/RequestDetail';
import { Requests } from '../screens/requests/Requests';
import { BidTemplates } from '../screens/requests/templates/BidTemplates';
import type { ScreenTable } from './params';

export const SCREENS: ScreenTable = {
  About: () => About,
  AccountClosed: () => AccountClosed,
  Assistant: () => Assistant,
  BidTemplates: () => BidTemplates,
  BlockedPeople: () => BlockedPeople,
  Bookings: () => Bookings,
  Calendar: () => Calendar,
  ChangePassword: () => ChangePassword,
  Chat: () => Chat,
  DeleteAccount: () => DeleteAccount,
  Earnings: () => Earnings,
  EditProfile: () => EditProfile,
  EngagementDetail: () => EngagementDetail,
  EventDetail: () => EventDetail,
  EventEditor: () => EventEditor,
  EventMoney: () => EventMoney,
  ForgotPassword: () => ForgotPassword,
  Interested: () => Interested,
  Lineup: () => Lineup,
  LocationPicker: () => LocationPicker,
  Messages: () => Messages,
  MyEvents: () => MyEvents,
  MyProfile: () => MyProfile,
  Notifications: () => Notifications,
  Offers: () => Offers,
  Parties: () => Parties,
  Party: () => Party,
  Payment: () => Payment,
  Profile: () => Profile,
  ProfileSetup: () => ProfileSetup,
  RequestDetail: () => RequestDetail,
  Requests: () => Requests,
  Settings: () => Settings,
  SideBySide: () => SideBySide,
  SignIn: () => SignIn,
  SignUp: () => SignUp,
  VerifyPhone: () => VerifyPhone,
  Welcome: () => Welcome,
};
