import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { EVENT_LIMITS, needFields } from '../../../domain/actions/events';
import type { DraftedNeed } from '../../../domain/model/assistant';
import { editableAmount } from '../../../domain/money';
import { typedAmount } from '../../../domain/typed';
import { Button } from '../../components/Button';
import { AmountField, TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';

interface Props {
  /** Unsaved input is stored under this key, so closing the sheet does not lose it. */
  storageKey: string;
  need: DraftedNeed;
  currency: string;
  onSave(need: DraftedNeed): void;
  onClose(): void;
}

export function NeedSheet({ storageKey, need, currency, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const form = useSchemaForm({
    schema: () =>
      v.object({
        note: needFields.note,
        budgetCap: typedAmount(needFields.budgetCap, currency, locale),
      }),
    initial: {
      note: need.note,
      budgetCap: need.budgetCap === null ? '' : editableAmount(need.budgetCap, currency, locale),
    },
    rememberAs: storageKey,
  });
  const submission = useSubmit(form, values => {
    onSave({ ...need, ...values });
    onClose();
  });

  return (
    <Sheet
      title={t(`common.categories.${need.category}`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submission.run} />}
    >
      <TextField
        control={form.control}
        name="note"
        label={t('events.fields.note')}
        placeholder={t('events.editor.noteExample')}
        multiline
        lines={2}
        max={EVENT_LIMITS.note}
      />
      <AmountField
        control={form.control}
        name="budgetCap"
        label={t('events.fields.budgetCap')}
        hint={t('events.editor.capHint')}
        currency={currency}
      />
    </Sheet>
  );
}
