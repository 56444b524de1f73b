import { factLines, type Reader } from '../../../domain/bookingSummary';
import { settledOn } from '../../../domain/ledger';
import type { Cancellation, Engagement, Side } from '../../../domain/model/engagements';
import { formatMoney } from '../../../domain/money';
import { fateOfMoney } from '../../../domain/workflow';
import type { JobHandler } from '../jobs/kinds';
import { correspondenceOn, mailParty } from './mailParty';

export const mailCancellation: JobHandler<'mailCancellation'> = async (
  backend,
  { engagementId },
) => {
  const booking = await correspondenceOn(backend, engagementId);
  const cancellation = booking?.cancellation;
  if (!cancellation) return;
  const mailTo = (side: Side) =>
    mailParty(
      backend,
      booking,
      { side, idempotencyKey: `cancelled_${engagementId}_${side}` },
      reader => ({
        headline: reader.t('payments.mail.cancelled.headline'),
        paragraphs: [
          cause(cancellation, side, reader),
          moneyNews(booking, backend.clock(), reader),
        ],
      }),
    );
  // One address that is turned down does not keep the notice from the other side.
  const sent = await Promise.allSettled([mailTo('organizer'), mailTo('provider')]);
  for (const result of sent) if (result.status === 'rejected') throw result.reason;
};

function cause({ by, reason, note }: Cancellation, side: Side, { t }: Reader): string {
  const facts = factLines([
    [t('payments.facts.reason'), t(`common.cancelReasons.${reason}`)],
    [t('payments.facts.note'), note],
  ]);
  return `${t(`payments.mail.cancelled.by.${by === side ? 'you' : by}`)}\n${facts}`;
}

function moneyNews(engagement: Engagement, now: number, { t, locale }: Reader): string | null {
  const settled = settledOn(engagement);
  if (settled === 0) return null;
  const amount = formatMoney(settled, engagement.currency, locale);
  return t(`payments.mail.cancelled.money.${fateOfMoney(engagement, now)}`, { amount });
}
