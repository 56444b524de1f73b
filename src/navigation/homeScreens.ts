export { MyEvents } from '../screens/events/list/MyEvents';
export { Parties } from '../screens/parties/Parties';
export { Requests } from '../screens/requests/Requests';
