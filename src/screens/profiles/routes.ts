import type { AreaRoutes } from '../../navigation/params';
import { MyProfile } from './MyProfile';

export const profilesRoutes = {
  MyProfile: { title: 'common.tabs.profile', screen: () => MyProfile },
} satisfies AreaRoutes;
