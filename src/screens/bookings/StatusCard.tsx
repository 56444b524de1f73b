import { useTranslation } from 'react-i18next';
import { balanceOf } from '../../../domain/money';
import { autoCompletesAt, hasOpenProblem } from '../../../domain/workflow';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { Tracker } from './Tracker';
import type { Booking } from './useBooking';

export function StatusCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { engagement } = booking;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" aria-level={2} size="title">
          {engagement.event.title}
        </Text>
        <Row spread>
          <Text colour="quiet">{t(`common.categories.${engagement.category}`)}</Text>
          <StatusPill status={engagement.status} />
        </Row>
        <Fact icon="calendar-outline">{format.when(engagement.event)}</Fact>
      </Column>
      <Tracker engagement={engagement} />
      <Guidance booking={booking} />
    </Card>
  );
}

/** What happens next. A change, a problem and a cancellation each have a card that says so instead. */
function Guidance({ booking: { engagement, side, money } }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, balancePaid, depositAmount, price } = engagement;
  if (status === 'cancelled' || engagement.reconfirmFrom || hasOpenProblem(engagement)) return null;
  if (status === 'completed' && balancePaid)
    return <Notice tone="success" text={t('bookings.guidance.settled')} />;
  const facts = {
    deposit: money(depositAmount),
    balance: money(balanceOf(price)),
    date: status === 'delivered' && format.instant(autoCompletesAt(engagement), 'shortDay'),
  };
  return (
    <Notice
      tone={status === 'completed' ? 'warning' : 'primary'}
      text={t(`bookings.guidance.${side}.${status}`, facts)}
    />
  );
}
