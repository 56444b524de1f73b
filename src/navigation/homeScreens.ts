import { MyEvents } from '../screens/events/list/MyEvents';
import { Parties } from '../screens/parties/Parties';
import { Requests } from '../screens/requests/Requests';

export const HOME_SCREENS = {
  MyEvents: () => MyEvents,
  Parties: () => Parties,
  Requests: () => Requests,
};
