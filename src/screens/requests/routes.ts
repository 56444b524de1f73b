import type { AreaRoutes } from '../../navigation/params';
import { Calendar } from './calendar/Calendar';
import { RequestDetail } from './RequestDetail';
import { Requests } from './Requests';
import { BidTemplates } from './templates/BidTemplates';

export const requestsRoutes = {
  Requests: { title: 'requests.title', screen: () => Requests },
  RequestDetail: { title: 'requests.detail.title', screen: () => RequestDetail },
  Calendar: { title: 'calendar.title', screen: () => Calendar },
  BidTemplates: { title: 'requests.templates.title', screen: () => BidTemplates },
} satisfies AreaRoutes;
