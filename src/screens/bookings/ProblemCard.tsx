import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { settledOn } from '../../../domain/ledger';
import type { Engagement } from '../../../domain/model/engagements';
import { refundFollows } from '../../../domain/workflow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { concedeProblem, withdrawProblem } from '../../services/api/engagements';
import type { Booking } from './useBooking';

export function ProblemCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { operator } = useServices();
  const { engagement, side, otherName } = booking;
  if (!engagement.problem) return null;

  const { by, text, reportedAt, ending } = engagement.problem;
  return (
    <Card
      title={t(by === side ? 'bookings.problem.byMe' : 'bookings.problem.byOther', {
        name: otherName,
      })}
    >
      <Fact icon="comment-text-outline">{text}</Fact>
      <Fact icon="clock-outline">{format.moment(reportedAt)}</Fact>
      {ending ? (
        <Notice
          icon="scale-balance"
          title={t(`bookings.problem.endings.${ending.how}`)}
          text={t(ending.refunded ? 'bookings.problem.refunded' : 'bookings.problem.stayed')}
        />
      ) : (
        <>
          <HoldNotice engagement={engagement} />
          <GiveWay booking={booking} />
          <Text size="small" colour="quiet" centred selectable>
            {t('bookings.problem.support', { email: operator.supportEmail })}
          </Text>
        </>
      )}
    </Card>
  );
}

/** What an open problem holds up. */
export function HoldNotice({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const held = engagement.status === 'cancelled' ? 'refund' : 'completion';
  return <Notice tone="warning" text={t(`bookings.problem.holds.${held}`)} />;
}

const WAYS = { withdrawProblem, concedeProblem };

function GiveWay({ booking: { engagement, subject, side, can, money } }: { booking: Booking }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const move = can('withdrawProblem') ? 'withdrawProblem' : 'concedeProblem';
  const label = t(`bookings.problem.giveWay.${move}.action`);
  const amount = money(settledOn(engagement));
  return (
    <>
      <Button kind="outlined" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          icon="scale-balance"
          title={t(`bookings.problem.giveWay.${move}.title`)}
          consequence={t(
            refundFollows(engagement, side)
              ? 'bookings.problem.willRefund'
              : 'bookings.problem.willStay',
            { amount },
          )}
          confirmLabel={label}
          onConfirm={() => WAYS[move](subject)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
