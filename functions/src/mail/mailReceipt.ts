import { factLines, type Reader } from '../../../domain/bookingSummary';
import type { Engagement } from '../../../domain/model/engagements';
import { isCharge, type Charge } from '../../../domain/model/payments';
import { formatMoney } from '../../../domain/money';
import { formatInstant } from '../../../domain/timeText';
import type { JobHandler } from '../jobs/kinds';
import { correspondenceOn, mailParty, type Letter } from './mailParty';

export const mailReceipt: JobHandler<'mailReceipt'> = async (backend, { paymentId }) => {
  const payment = (await backend.db.doc('payments', paymentId).get()).data();
  if (!isCharge(payment)) return;
  const booking = await correspondenceOn(backend, payment.engagementId);
  if (!booking) return;
  const envelope = { side: 'organizer', idempotencyKey: `receipt_${paymentId}` } as const;
  await mailParty(backend, booking, envelope, reader => receipt(payment, booking, reader));
};

function receipt(charge: Charge, { event }: Engagement, { t, locale }: Reader): Letter {
  const amount = formatMoney(charge.amount, charge.currency, locale);
  return {
    headline: t('payments.mail.receipt.headline', { amount }),
    paragraphs: [
      t(`payments.mail.receipt.${charge.surplus ? 'surplus' : charge.kind}`, { amount }),
      factLines([
        [t('payments.facts.payment'), t(`payments.kinds.${charge.kind}`)],
        [t('payments.figures.paid'), amount],
        [
          t('payments.facts.date'),
          formatInstant(charge.chargedAt, 'day', event.place.timeZone, locale),
        ],
        [t('payments.facts.reference'), charge.providerRef],
      ]),
    ],
  };
}
