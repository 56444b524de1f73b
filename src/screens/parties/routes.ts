import type { AreaRoutes } from '../../navigation/params';
import { Interested } from './Interested';
import { Parties } from './Parties';
import { Party } from './Party';

export const partiesRoutes = {
  Parties: { title: 'parties.title', screen: () => Parties },
  Party: { title: 'parties.page.title', screen: () => Party },
  Interested: { title: 'common.tabs.interested', screen: () => Interested },
} satisfies AreaRoutes;
