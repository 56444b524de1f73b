import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../../../../domain/refusals';
import { Notice, RefusalNotice } from '../../../components/Notice';
import type { PlanControl } from './planForm';

const FIELDS = [
  'title',
  'description',
  'client',
  'place',
  'startAt',
  'endAt',
  'guestCount',
  'budget',
  'currency',
  'needs',
] as const;

interface Props {
  control: PlanControl;
  refusal: Refusal | null;
  onRetry(): void;
}

/** Why the form was not saved. It names the marked fields, since most of them are off screen. */
export function FormFaults({ control, refusal, onRetry }: Props) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const fields = FIELDS.filter(name => errors[name]).map(name => t(`events.fields.${name}`));
  if (fields.length > 0)
    return <Notice tone="error" text={t('events.editor.check', { fields: fields.join(', ') })} />;
  return refusal?.code === 'check_form' ? null : (
    <RefusalNotice refusal={refusal} onRetry={onRetry} />
  );
}
