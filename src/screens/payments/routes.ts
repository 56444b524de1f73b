import type { AreaRoutes } from '../../navigation/params';
import { Earnings } from './Earnings';
import { EventMoney } from './EventMoney';
import { Payment } from './Payment';

export const paymentsRoutes = {
  Payment: { title: 'payments.pay.title', screen: () => Payment },
  EventMoney: { title: 'payments.event.title', screen: () => EventMoney },
  Earnings: { title: 'payments.earnings.title', screen: () => Earnings },
} satisfies AreaRoutes;
