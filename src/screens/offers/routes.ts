import type { AreaRoutes } from '../../navigation/params';
import { Lineup } from './lineup/Lineup';
import { Offers } from './Offers';
import { SideBySide } from './sideBySide/SideBySide';

export const offersRoutes = {
  Offers: { title: 'offers.title', screen: () => Offers },
  SideBySide: { title: 'offers.sideBySide.title', screen: () => SideBySide },
  Lineup: { title: 'lineup.title', screen: () => Lineup },
} satisfies AreaRoutes;
