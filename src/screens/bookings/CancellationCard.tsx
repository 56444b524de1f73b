import { useTranslation } from 'react-i18next';
import { fateOfMoney, stepTime } from '../../../domain/workflow';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { ReportProblem } from './ReportProblem';
import type { Booking } from './useBooking';

export function CancellationCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { engagement, side, now, otherName, money } = booking;
  const { cancellation, problem, refundHeldUntil, depositAmount } = engagement;
  const cancelledAt = stepTime(engagement, 'cancelled');
  if (!cancellation || !cancelledAt) return null;

  const { by, reason, note } = cancellation;
  const who = by === 'system' ? by : by === side ? 'me' : 'other';
  const heldUntil = !problem && fateOfMoney(engagement, now) === 'held' && refundHeldUntil;
  return (
    <Card title={t(`bookings.cancelled.by.${who}`, { name: otherName })}>
      <Fact icon="calendar-remove-outline" tone="error">
        {t(`common.cancelReasons.${reason}`)}
      </Fact>
      {note ? <Fact icon="comment-text-outline">{note}</Fact> : null}
      <Fact icon="clock-outline">{format.moment(cancelledAt)}</Fact>
      {heldUntil ? (
        <Notice
          tone="warning"
          text={t(`bookings.cancelled.held.${side}`, {
            amount: money(depositAmount),
            date: format.moment(heldUntil),
          })}
        />
      ) : null}
      <ReportProblem booking={booking} />
    </Card>
  );
}
