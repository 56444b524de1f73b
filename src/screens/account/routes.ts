import type { AreaRoutes } from '../../navigation/params';
import { About } from './About';
import { AccountClosed } from './AccountClosed';
import { BlockedPeople } from './BlockedPeople';
import { ChangePassword } from './ChangePassword';
import { DeleteAccount } from './DeleteAccount';
import { EditProfile } from './EditProfile';
import { ProfileSetup } from './ProfileSetup';
import { Settings } from './Settings';
import { VerifyPhone } from './VerifyPhone';

export const accountRoutes = {
  ProfileSetup: { title: 'account.profile.setupTitle', screen: () => ProfileSetup },
  EditProfile: { title: 'account.profile.editTitle', screen: () => EditProfile },
  Settings: { title: 'settings.title', screen: () => Settings },
  ChangePassword: { title: 'account.password.title', screen: () => ChangePassword },
  VerifyPhone: { title: 'account.phone.title', screen: () => VerifyPhone },
  BlockedPeople: { title: 'safety.list.title', screen: () => BlockedPeople },
  DeleteAccount: { title: 'account.deletion.title', screen: () => DeleteAccount },
  AccountClosed: { title: 'account.closed.title', screen: () => AccountClosed },
  About: { title: 'settings.about.title', screen: () => About },
} satisfies AreaRoutes;
