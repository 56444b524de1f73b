import assert from 'node:assert/strict';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { CHARGED, HOUR } from '../constants';
import { findStep } from '../selectors';
import { assertEqual, assertFields } from './assertions';

const sumAmounts = documents => sumBy(documents, ({ amount }) => amount);

/** The gateway's own record of the money that it took for an engagement. */
const listGatewayCharges = (state, engagementId) =>
  state
    .list('localCharges', { engagementId })
    .filter(({ outcome }) => outcome.status === 'succeeded');

const getNetCharge = (state, engagementId) =>
  sumAmounts(listGatewayCharges(state, engagementId).filter(({ refunded }) => !refunded));

/** The engagements that have no reconciliation and no refund retry in the job queue. */
function listSettledEngagements(state) {
  const unsettledIds = [
    ...state
      .list('jobs', { kind: 'reconcilePayment' })
      .map(({ payload }) => state.get('payments', payload.paymentId))
      .filter(({ status }) => !CHARGED.includes(status)),
    ...state
      .list('jobs', { kind: 'returnMoney' })
      .filter(({ attempts }) => attempts > 0)
      .map(({ payload }) => payload),
  ].map(({ engagementId }) => engagementId);
  return state.list('engagements').filter(({ id }) => !unsettledIds.includes(id));
}

/** Whether a problem or the 48-hour hold keeps a cancelled engagement's deposit from its refund. */
function isDepositRetained(engagement, now) {
  const { problem, refundHeldUntil } = engagement;
  if (problem) return !problem.ending?.refunded;
  return refundHeldUntil !== null && now < findStep(engagement, 'cancelled').at + 48 * HOUR;
}

function getExpectedNetCharge(engagement, now) {
  const { status, price, depositAmount, balancePaid } = engagement;
  if (status === 'cancelled') return isDepositRetained(engagement, now) ? depositAmount : 0;
  if (status === 'accepted') return 0;
  return balancePaid ? price : depositAmount;
}

export const MONEY_INVARIANTS = {
  'a payment is the 20% deposit or the rest of the price'(state) {
    for (const engagement of state.list('engagements')) {
      const { id, price, currency, providerId } = engagement;
      const deposit = Math.round(price / 5);
      assertEqual(engagement.depositAmount, deposit, `deposit of ${id}`);
      for (const payment of state.list('payments', { engagementId: id })) {
        const amount = payment.kind === 'deposit' ? deposit : price - deposit;
        assertFields(payment, { amount, currency }, `payment ${payment.id}`);
        if (payment.providerRef === null) continue;
        const charge = state.get('localCharges', payment.providerRef);
        assertFields(charge, { amount, currency, payeeId: providerId }, `charge of ${payment.id}`);
      }
    }
  },

  'the gateway holds at most one intent per payment record'(state) {
    for (const { id, paymentIds } of state.list('engagements')) {
      const intentCount = state.list('localCharges', { engagementId: id }).length;
      assert(
        intentCount <= paymentIds.length,
        `${id} has ${intentCount} intents for ${paymentIds}`,
      );
    }
  },

  "the gateway's charges and refunds equal the payment records"(state) {
    for (const { id } of listSettledEngagements(state)) {
      const payments = state.list('payments', { engagementId: id, status: CHARGED });
      assertEqual(payments.length, listGatewayCharges(state, id).length, `charge count of ${id}`);
      for (const { providerRef, status } of payments) {
        const expected = { outcome: { status: 'succeeded' }, refunded: status === 'refunded' };
        assertFields(state.get('localCharges', providerRef), expected, providerRef);
      }
    }
  },

  'nobody pays twice, more than the agreed price or for a cancelled engagement'(state, now) {
    for (const engagement of listSettledEngagements(state)) {
      const { id } = engagement;
      assertEqual(
        getNetCharge(state, id),
        getExpectedNetCharge(engagement, now),
        `net charge of ${id}`,
      );
    }
  },

  'paid and refunded totals equal the payment records'(state) {
    const getTotals = payments => ({
      paid: sumAmounts(payments),
      refunded: sumAmounts(payments.filter(({ status }) => status === 'refunded')),
    });
    for (const { id, paidAmount, refundedAmount } of state.list('engagements')) {
      const payments = state.list('payments', { engagementId: id, status: CHARGED });
      assertEqual(
        { paid: paidAmount, refunded: refundedAmount },
        getTotals(payments),
        `totals of ${id}`,
      );
    }
    for (const { id } of state.list('users')) {
      const payments = state.list('payments', { providerId: id, status: CHARGED, surplus: false });
      const expected = mapValues(
        groupBy(payments, ({ currency }) => currency),
        getTotals,
      );
      assertEqual(state.get('earnings', id)?.totals ?? {}, expected, `earnings of ${id}`);
    }
  },
};
