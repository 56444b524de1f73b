import type { AreaRoutes } from '../../navigation/params';
import { MyProfile } from './MyProfile';
import { Profile } from './Profile';

export const profilesRoutes = {
  MyProfile: { title: 'common.tabs.profile', screen: () => MyProfile },
  Profile: { title: 'common.tabs.profile', screen: () => Profile },
} satisfies AreaRoutes;
