import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { refusalOfRule } from '../../../domain/refusals';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../theme/scheme';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/tokens';
import { useScrollTarget } from '../FormScrollView';
import { Row } from '../Layout';
import { Text } from '../Text';

/** The props that tie a field to one value of a form. */
export interface Bound<Values extends FieldValues, Value, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** A form value with its error in words. */
export function useField<Values extends FieldValues, Value, Output>({
  control,
  name,
}: Bound<Values, Value, Output>) {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: name as Path<Values> });
  const message = fieldState.error?.message;
  return {
    ref: field.ref,
    value: field.value as Value,
    onChange: field.onChange as (value: Value) => void,
    error: message ? format.refusal(refusalOfRule(message)) : undefined,
  };
}

/** React Hook Form calls `focus` on the first invalid field of a submitted form. */
export type FieldRef = Ref<{ focus(): void }>;

interface Props {
  /** For a control that takes no keyboard focus. Its `focus` scrolls the field into view. */
  ref?: FieldRef;
  label?: string;
  hint?: string;
  error?: string;
  /** Sits at the end of the line under the control. */
  counter?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ ref, label, hint, error, counter, children }: Props) {
  const { fieldRef, scrollToField } = useScrollTarget();
  useImperativeHandle(ref, () => ({ focus: scrollToField }));
  return (
    <View ref={fieldRef} style={styles.field}>
      {label ? (
        <Text size="small" weight="medium">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row top>
          <Text
            role={error ? 'alert' : undefined}
            size={error ? 'small' : 'caption'}
            colour={error ? 'error' : 'quiet'}
            fill
          >
            {error ?? hint}
          </Text>
          {counter ? (
            <Text size="caption" colour="quiet">
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });

/** The outline that every kind of field shares. */
export const useBoxStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
}));
