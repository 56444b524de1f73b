import type { AreaRoutes } from '../../navigation/params';
import { EventDetail } from './detail/EventDetail';
import { EventEditor } from './editor/EventEditor';
import { MyEvents } from './list/MyEvents';

export const eventsRoutes = {
  MyEvents: { title: 'events.list.title', screen: () => MyEvents },
  EventEditor: { title: 'events.newEvent', screen: () => EventEditor },
  EventDetail: { title: 'events.detail.title', screen: () => EventDetail },
} satisfies AreaRoutes;
