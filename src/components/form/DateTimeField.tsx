import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useTranslator } from '../../hooks/useTranslator';
import type { ClockPickerProps } from '../../services/Device';
import { Row } from '../Layout';
import { Field, useField, type Bound } from './Field';
import { PickerBox } from './PickerBox';

/** Holds a wall-clock time, as YYYY-MM-DDTHH:mm. Read it with `typedTime` and the venue's zone. */
export function DateTimeField<Values extends FieldValues, Output>({
  label,
  hint,
  ...bound
}: { label: string; hint?: string } & Bound<Values, string, Output>) {
  const t = useTranslator();
  const format = useFormat();
  const { ClockPicker } = useServices().device;
  const { ref, value, onChange, error } = useField<Values, string, Output>(bound);
  const [picking, setPicking] = useState<ClockPickerProps['part'] | null>(null);

  const boxFor = (part: ClockPickerProps['part']) => ({
    label: t(`common.${part}Of`, { label }),
    text: format.instant(Date.parse(`${value}:00Z`), part === 'date' ? 'day' : 'time', 'UTC'),
    invalid: Boolean(error),
    onPress: () => setPicking(part),
  });
  const pick = (picked: string) => {
    setPicking(null);
    onChange(picked);
  };
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <Row wrap>
        <PickerBox icon="calendar-outline" {...boxFor('date')} />
        <PickerBox icon="clock-outline" {...boxFor('time')} />
      </Row>
      {picking && (
        <ClockPicker
          part={picking}
          value={value}
          title={boxFor(picking).label}
          onPick={pick}
          onCancel={() => setPicking(null)}
        />
      )}
    </Field>
  );
}
