import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mapStyles, themedStyles, useTextColours } from '../theme/scheme';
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
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} style={useTextColours()[colour]} />
  );
}

export function IconDisc({
  name,
  size = 40,
  tone = 'primary',
}: {
  name: IconName;
  size?: keyof typeof discSizes;
  tone?: Tone;
}) {
  return (
    <View style={[styles.centred, discSizes[size], useTints()[tone]]}>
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

const discSizes = StyleSheet.create({
  40: { width: 40, height: 40, borderRadius: 20 },
  48: { width: 48, height: 48, borderRadius: 24 },
  64: { width: 64, height: 64, borderRadius: 32 },
  72: { width: 72, height: 72, borderRadius: 36 },
});

const useTints = themedStyles(palette =>
  mapStyles(palette, colour => ({ backgroundColor: tintOf(colour) })),
);
