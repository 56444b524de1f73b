import { isActive, type User } from '../../domain/model/people';
import { BIDDERS, ORGANIZERS, ROLES, TRADERS, type Role } from '../../domain/roles';
import type { ScreenName, TabName } from './params';

const WORK_TABS: TabName[] = ['Bookings', 'Messages', 'MyProfile'];

/** A role's tabs. The first is its Home. */
export function tabsFor(role: Role): TabName[] {
  if (role === 'seeker') return ['Parties', 'Interested', 'MyProfile'];
  if (role === 'owner') return ['MyEvents', ...WORK_TABS];
  return role === 'planner' ? ['MyEvents', 'Requests', ...WORK_TABS] : ['Requests', ...WORK_TABS];
}

const MEMBER_SCREENS: [readonly Role[], ScreenName[]][] = [
  [ROLES, ['Notifications', 'Profile', 'EditProfile', 'LocationPicker', 'Party', 'Assistant']],
  [ROLES, ['Settings', 'ChangePassword', 'VerifyPhone', 'BlockedPeople', 'DeleteAccount', 'About']],
  [TRADERS, ['EngagementDetail', 'Chat']],
  [
    ORGANIZERS,
    ['EventEditor', 'EventDetail', 'Offers', 'SideBySide', 'Lineup', 'Payment', 'EventMoney'],
  ],
  [BIDDERS, ['RequestDetail', 'Calendar', 'BidTemplates', 'Earnings']],
];

const ENTRY_SCREENS = {
  visitor: ['Welcome', 'SignIn', 'SignUp', 'ForgotPassword'],
  newcomer: ['ProfileSetup', 'LocationPicker', 'DeleteAccount'],
  closed: ['AccountClosed', 'DeleteAccount'],
} satisfies Record<string, ScreenName[]>;

export function stageOf(user: User | null): keyof typeof ENTRY_SCREENS | 'member' {
  if (!user) return 'visitor';
  if (!isActive(user)) return 'closed';
  return user.city ? 'member' : 'newcomer';
}

/** The stack screens that exist for someone. Anything else cannot be reached, even by a link. */
export function screensFor(user: User | null): ScreenName[] {
  const stage = stageOf(user);
  if (stage !== 'member') return ENTRY_SCREENS[stage];
  return MEMBER_SCREENS.flatMap(([roles, screens]) => (roles.includes(user!.role) ? screens : []));
}
