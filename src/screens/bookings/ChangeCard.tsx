import { useTranslation } from 'react-i18next';
import { hoursAfterMove } from '../../../domain/reconfirmation';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { WhatChanged } from '../requests/WhatChanged';
import { CancelBooking } from './CancelBooking';
import type { Booking } from './useBooking';

/** A new date or place, while it waits for the provider's answer. */
export function ChangeCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { engagement, side } = booking;
  const { reconfirmFrom, event } = engagement;
  if (!reconfirmFrom) return null;
  const { availableFrom: startAt, availableTo: endAt } = hoursAfterMove(engagement);
  return (
    <Card title={t(`bookings.change.title.${side}`)}>
      <WhatChanged before={reconfirmFrom} now={event} />
      <Notice
        tone="warning"
        text={t(`bookings.change.help.${side}`, {
          hours: format.when({ ...event, startAt, endAt }),
        })}
      />
      {booking.can('reconfirm') && <CancelBooking booking={booking} refusingChange />}
    </Card>
  );
}
