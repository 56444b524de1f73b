import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type Choice } from '../Chips';
import { Field, useField, type Bound } from './Field';

interface Props {
  label: string;
  hint?: string;
  choices: readonly Choice<string>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  label,
  hint,
  choices,
  ...bound
}: Props & Bound<Values, string | null, Output>) {
  const { ref, value, onChange, error } = useField<Values, string | null, Output>(bound);
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <ChipGroup label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
