import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ENGAGEMENT_LIMITS, problemText } from '../../../domain/actions/engagements';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { reportProblem } from '../../services/api/engagements';
import { HoldNotice } from './ProblemCard';
import type { Booking } from './useBooking';

const schema = () => v.object({ text: problemText });

/** The way to report a problem, while this side can. */
export function ReportProblem({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const [writing, setWriting] = useState(false);
  if (!booking.can('reportProblem')) return null;
  return (
    <>
      <Button
        kind="outlined"
        destructive
        icon="alert-outline"
        label={t('bookings.problem.report')}
        onPress={() => setWriting(true)}
      />
      {writing && <ProblemSheet booking={booking} onClose={() => setWriting(false)} />}
    </>
  );
}

function ProblemSheet({ booking, onClose }: { booking: Booking; onClose(): void }) {
  const { t } = useTranslation();
  const { engagement, subject, otherName } = booking;
  const form = useSchemaForm({
    schema,
    initial: { text: '' },
    rememberAs: `problem/${engagement.id}`,
  });
  const submit = useSubmit(form, report => reportProblem({ ...subject, ...report }).then(onClose));
  return (
    <Sheet
      title={t('bookings.problem.report')}
      onClose={onClose}
      footer={<ActionButton label={t('bookings.problem.send')} action={submit} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('bookings.problem.label')}
        hint={t('bookings.problem.hint', { name: otherName })}
        max={ENGAGEMENT_LIMITS.problem}
        multiline
        lines={4}
      />
      <HoldNotice engagement={engagement} />
    </Sheet>
  );
}
