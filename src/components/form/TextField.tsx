import { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
import { useState, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps, type TextStyle } from 'react-native';
import { lengthOf } from '../../../domain/fields';
import { useTranslator } from '../../hooks/useTranslator';
import { usePalette } from '../../theme/scheme';
import type { IconName } from '../../theme/symbols';
import { FONTS, SPACE, TOUCH_TARGET, TYPE } from '../../theme/tokens';
import { useKeyboardAwareRef } from '../FormScrollView';
import { Icon, IconButton } from '../Icon';
import { Text } from '../Text';
import { Field, useBoxStyles, useField, type Bound } from './Field';

interface Options extends Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  label: string;
  /** Leaves the label to screen readers, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  icon?: IconName;
  /** A unit or a small button at the end of the box. */
  suffix?: ReactNode;
  /** The limit in characters. A counter shows near it; pasted text is never cut. */
  max?: number;
  /** A multiline box starts this many lines high. */
  lines?: number;
}

interface TextBoxProps extends Options {
  value: string;
  onChange(value: string): void;
  error?: string;
  ref?: Ref<never>;
}

/** A text input that is not part of a form. */
export function TextBox({
  label,
  hideLabel,
  hint,
  icon,
  suffix,
  max,
  lines = 3,
  error,
  onChange,
  ...input
}: TextBoxProps) {
  const palette = usePalette();
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const fieldRef = useKeyboardAwareRef(focused, input.value);
  const length = lengthOf(input.value);
  const counter = max && length >= max * 0.8 ? `${length}/${max}` : undefined;
  const tall = { minHeight: Math.max(TOUCH_TARGET, lines * TYPE.body.lineHeight + 2 * SPACE.m) };
  return (
    <View ref={fieldRef}>
      <Field label={hideLabel ? undefined : label} hint={hint} error={error} counter={counter}>
        <Input
          isInvalid={Boolean(error)}
          style={StyleSheet.flatten([box.box, focused && box.focused, error ? box.invalid : null])}
        >
          {icon && <Icon name={icon} />}
          <InputField
            {...input}
            aria-label={label}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            placeholderTextColor={palette.quiet}
            style={StyleSheet.flatten<TextStyle>([
              styles.input,
              input.multiline && [styles.multiline, tall],
              { color: palette.text },
            ])}
          />
          {typeof suffix === 'string' ? <Text colour="quiet">{suffix}</Text> : suffix}
        </Input>
      </Field>
    </View>
  );
}

type Props<Values extends FieldValues, Output> = Bound<Values, string, Output> & Options;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...options
}: Props<Values, Output>) {
  return <TextBox {...options} {...useField<Values, string, Output>({ control, name })} />;
}

/** Holds the amount as it is typed. Read it with `typedAmount`. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: Props<Values, Output> & { currency: string }) {
  return <TextField {...props} inputMode="decimal" suffix={currency} />;
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const t = useTranslator();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      colour="quiet"
      label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      {...props}
      icon="lock-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={toggle}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField
      {...props}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.regular,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    maxHeight: 180,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.m,
    textAlignVertical: 'top',
  },
});
