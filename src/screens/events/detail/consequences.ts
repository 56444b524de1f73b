import type { TFunction } from 'i18next';
import { isUndelivered, lapsesAtEnd } from '../../../../domain/eventEnding';
import { pendingBidsOn } from '../../../../domain/eventImpact';
import { settledOn } from '../../../../domain/ledger';
import type { Engagement } from '../../../../domain/model/engagements';
import type { EventRecords, Need } from '../../../../domain/model/events';
import { totalsOf } from '../../../../domain/money';
import { HOUR } from '../../../../domain/time';
import { isLateCancellation, LATE_REFUND_HOLD } from '../../../../domain/workflow';
import type { Format } from '../../../hooks/useFormat';

interface Voice {
  t: TFunction;
  format: Format;
}

const prose = (...sentences: (string | false)[]) => sentences.filter(Boolean).join(' ');

/** What cancelling an event does, with its refunds. */
export function cancellingMeans({ needs, engagements }: EventRecords, voice: Voice): string {
  const undelivered = engagements.filter(isUndelivered);
  const count = engagements.length - undelivered.length;
  return prose(
    describeCancellations(needs, undelivered, voice),
    count > 0 && voice.t('events.ending.deliveredStay', { count }),
    voice.t('events.ending.final'),
  );
}

/** What marking an event complete does. */
export function completingMeans({ needs, engagements }: EventRecords, voice: Voice): string {
  const lapsing = engagements.filter(lapsesAtEnd);
  const count = engagements.filter(({ status }) => status !== 'completed').length - lapsing.length;
  return prose(
    count > 0 && voice.t('events.ending.completes', { count }),
    needs.some(({ status }) => status === 'open') && voice.t('events.ending.needsClose'),
    describeCancellations(needs, lapsing, voice),
    voice.t('events.ending.final'),
  );
}

function describeCancellations(needs: Need[], cancelled: Engagement[], { t, format }: Voice) {
  function formatRefund(engagements: Engagement[]) {
    const amounts = engagements.map(engagement => ({
      amount: settledOn(engagement),
      currency: engagement.currency,
    }));
    return format.totals(totalsOf(amounts).filter(({ amount }) => amount > 0));
  }
  const refund = formatRefund(cancelled);
  const held = formatRefund(
    cancelled.filter(late => isLateCancellation(late, 'organizer', Date.now())),
  );
  const bids = pendingBidsOn(needs);
  return prose(
    bids > 0 && t('events.impact.expires', { count: bids }),
    cancelled.length > 0 && t('events.ending.cancels', { count: cancelled.length }),
    refund && t('events.ending.refund', { amount: refund }),
    held && t('events.ending.held', { amount: held, hours: LATE_REFUND_HOLD / HOUR }),
  );
}
