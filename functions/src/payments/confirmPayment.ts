import { pick } from 'es-toolkit';
import { isCharge, type Payment } from '../../../domain/model/payments';
import { Refused } from '../../../domain/refusals';
import { adapterOf } from '../core/backend';
import type { Handler } from '../core/handlers';
import { askGateway } from './askGateway';
import { recordOutcome } from './recordOutcome';

const standingOf = (payment: Payment) => pick(payment, ['id', 'status', 'inFlight', 'failure']);

export const confirmPayment: Handler<'confirmPayment'> = {
  async staged({ backend, user, documents }, { paymentId }) {
    const payment = await documents.get(backend.db.doc('payments', paymentId));
    if (payment?.ownerId !== user.id) throw new Refused('not_found');
    if (isCharge(payment) || !payment.providerRef) return standingOf(payment);
    const outcome = await askGateway(adapterOf(backend, 'payments').confirm(payment.providerRef));
    return standingOf(await recordOutcome(backend, payment, outcome));
  },
};
