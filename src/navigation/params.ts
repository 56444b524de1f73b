import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { EventPlan } from '../../domain/actions/events';

export type TabName =
  'MyEvents' | 'Requests' | 'Parties' | 'Interested' | 'Bookings' | 'Messages' | 'MyProfile';

export type StackParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ProfileSetup: undefined;
  AccountClosed: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;

  /** `prefill` is laid over the event or a blank form, and its needs are added to any that exist. */
  EventEditor: { eventId?: string; prefill?: Partial<EventPlan> } | undefined;
  EventDetail: { eventId: string };
  LocationPicker: undefined;
  Offers: { needId: string };
  SideBySide: { needId: string; bidIds: string[] };
  Lineup: { eventId: string };
  RequestDetail: { needId: string };
  Calendar: undefined;
  BidTemplates: undefined;
  EngagementDetail: { engagementId: string };
  Payment: { engagementId: string };
  EventMoney: { eventId: string };
  Earnings: undefined;
  Chat: { bidId: string };
  Notifications: undefined;
  Party: { eventId: string };
  Profile: { userId: string };
  /** `addService` opens a planner's form with its service fields switched on. */
  EditProfile: { addService: boolean } | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  VerifyPhone: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Assistant: undefined;
};

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

/** Each entry is a function, so that Metro's inline requires load the screen on first use. */
export type ScreenTable = { [Name in ScreenName]: () => ComponentType<ScreenProps<Name>> } & Record<
  TabName,
  () => ComponentType
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
