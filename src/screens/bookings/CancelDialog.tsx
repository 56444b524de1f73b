import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { cancelNote, ENGAGEMENT_LIMITS } from '../../../domain/actions/engagements';
import { oneOf } from '../../../domain/fields';
import { CANCEL_REASONS, type Side } from '../../../domain/model/engagements';
import { Refused } from '../../../domain/refusals';
import { Dialog } from '../../components/Dialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';

type ReasonOf<By extends Side> = (typeof CANCEL_REASONS)[By][number];

interface Props<By extends Side> {
  side: By;
  title: string;
  /** What will happen, with the amount of any refund. */
  consequence: string;
  confirmLabel: string;
  /** Narrows the side's reasons to those that fit. A single one is already chosen. */
  reasons?: readonly ReasonOf<By>[];
  /** Keeps a half-typed note under this key. */
  rememberAs?: string;
  onConfirm(why: { reason: ReasonOf<By>; note: string }): unknown;
  onClose(): void;
}

/** Asks why an event or a booking is being cancelled, after saying what that will do. */
export function CancelDialog<By extends Side>({
  side,
  reasons = CANCEL_REASONS[side],
  rememberAs,
  onConfirm,
  ...dialog
}: Props<By>) {
  const { t } = useTranslation();
  const offered: readonly string[] = reasons;
  const form = useSchemaForm({
    schema: () => v.object({ reason: oneOf(offered), note: cancelNote }),
    initial: { reason: (offered.length === 1 && offered[0]) || null, note: '' },
    rememberAs,
  });

  async function confirm() {
    let sent = false;
    await form.handleSubmit(async ({ reason, note }) => {
      await onConfirm({ reason: reason as ReasonOf<By>, note });
      sent = true;
    })();
    if (!sent) throw new Refused('check_form');
    form.forget();
  }

  return (
    <Dialog {...dialog} icon="calendar-remove-outline" destructive onConfirm={confirm}>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('bookings.cancel.reason')}
        choices={reasons.map((value: ReasonOf<Side>) => ({
          value,
          label: t(`common.cancelReasons.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('bookings.cancel.note')}
        max={ENGAGEMENT_LIMITS.cancelNote}
        multiline
        lines={2}
      />
    </Dialog>
  );
}
