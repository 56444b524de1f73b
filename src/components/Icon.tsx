import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/scheme';
import type { IconName } from '../theme/symbols';
import { PRESSED, tintOf, TOUCH_TARGET, type Colour, type Tone } from '../theme/tokens';

/** A decoration: screen readers skip it, so its meaning must also be in words. */
export function Icon({
  name,
  size = 20,
  colour = 'quiet',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}

export function IconDisc({
  name,
  size = 40,
  tone = 'primary',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tintOf(usePalette()[tone]),
  };
  return (
    <View style={[styles.centred, disc]}>
      <Icon name={name} size={size / 2} colour={tone} />
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  colour?: Colour;
  disabled?: boolean;
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'text',
  disabled,
  children,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.centred, styles.target, (pressed || disabled) && PRESSED]}
    >
      <Icon name={icon} size={24} colour={disabled ? 'quiet' : colour} />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
