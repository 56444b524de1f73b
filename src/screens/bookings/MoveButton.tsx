import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferedMove, OwedMove } from '../../../domain/workflow';
import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { useAction } from '../../hooks/useAction';
import {
  confirmBooking,
  confirmComplete,
  markDelivered,
  reconfirm,
} from '../../services/api/engagements';
import { ReviewSheet } from './ReviewSheet';
import type { Booking } from './useBooking';

/** A move that is open to this side while another one has the main button. */
export function OtherMove({ booking, move }: { booking: Booking; move: OwedMove }) {
  if (!booking.can(move) || booking.next?.move === move) return null;
  return <MoveButton booking={booking} move={move} heldBy={null} />;
}

/** Starts a move of the workflow. Key it by the move, so that no refusal outlives its step. */
export function MoveButton({
  booking,
  move,
  heldBy,
}: { booking: Booking } & OfferedMove<OwedMove>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { engagement, subject, otherName } = booking;

  const pay = () => navigation.navigate('Payment', subject);
  const ask = () => setAsking(true);
  const close = () => setAsking(false);
  const starts: Record<OwedMove, () => unknown> = {
    reconfirm: () => reconfirm({ ...subject, eventRevision: engagement.event.revision }),
    payDeposit: pay,
    confirmBooking: () => confirmBooking(subject),
    markDelivered: () => markDelivered(subject),
    confirmComplete: ask,
    payBalance: pay,
    review: ask,
  };
  const action = useAction(starts[move]);

  return (
    <>
      <ActionButton
        kind={booking.next?.move === move ? 'filled' : 'outlined'}
        label={t(`bookings.moves.${move}`)}
        action={action}
        disabledBecause={heldBy && t(`refusals.${heldBy}`)}
      />
      {asking && move === 'review' && <ReviewSheet booking={booking} onClose={close} />}
      {asking && move === 'confirmComplete' && (
        <Dialog
          icon="party-popper"
          title={t('bookings.complete.title')}
          consequence={t('bookings.complete.consequence', { name: otherName })}
          confirmLabel={t('bookings.moves.confirmComplete')}
          onConfirm={() => confirmComplete(subject)}
          onClose={close}
        />
      )}
    </>
  );
}
