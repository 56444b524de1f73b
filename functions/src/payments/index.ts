import type { Area } from '../core/handlers';
import { confirmPayment } from './confirmPayment';
import { createIntent } from './createIntent';
import { exportCalendar, exportEarnings, exportEventPayments } from './exports';
import { getPayoutAccount, startPayoutSetup } from './payouts';
import { reconcilePayment } from './reconcilePayment';
import { remindToPay } from './remindToPay';
import { returnMoney } from './returnMoney';

export const payments = {
  actions: {
    confirmPayment,
    createIntent,
    exportCalendar,
    exportEarnings,
    exportEventPayments,
    getPayoutAccount,
    startPayoutSetup,
  },
  jobs: { reconcilePayment, remindToPay, returnMoney },
} satisfies Area;
