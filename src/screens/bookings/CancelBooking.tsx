import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_REASONS, type CancelReason } from '../../../domain/model/engagements';
import { HOUR } from '../../../domain/time';
import { isLateCancellation, LATE_REFUND_HOLD } from '../../../domain/workflow';
import { Button } from '../../components/Button';
import { cancelEngagement } from '../../services/api/engagements';
import { CancelDialog } from './CancelDialog';
import type { Booking } from './useBooking';

interface Props {
  booking: Booking;
  /** The provider's answer to a new date or place, so the reason is known. */
  refusingChange?: boolean;
}

export function CancelBooking({ booking, refusingChange }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { engagement, subject, side, now, money } = booking;

  function fits(reason: CancelReason) {
    if (reason === 'cannot_make_change') return engagement.reconfirmFrom !== null;
    return !refusingChange && (reason !== 'deposit_unpaid' || engagement.status === 'accepted');
  }

  function refund() {
    const amount = money(engagement.depositAmount);
    if (engagement.status === 'accepted') return t('bookings.cancel.unpaid');
    return isLateCancellation(engagement, side, now)
      ? t('bookings.cancel.late', { amount, hours: LATE_REFUND_HOLD / HOUR })
      : t(`bookings.cancel.refund.${side}`, { amount });
  }

  return (
    <>
      <Button
        kind="outlined"
        destructive
        label={t(refusingChange ? 'bookings.change.refuse' : 'bookings.cancel.open')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <CancelDialog
          side={side}
          title={t('bookings.cancel.title')}
          consequence={
            now < engagement.event.endAt ? `${refund()} ${t('bookings.cancel.reopens')}` : refund()
          }
          confirmLabel={t('bookings.cancel.open')}
          reasons={CANCEL_REASONS[side].filter(fits)}
          rememberAs={`${refusingChange ? 'refuse' : 'cancel'}/${engagement.id}`}
          onConfirm={why => cancelEngagement({ ...subject, ...why })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
