import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { GLYPHS } from '../theme/glyphs';
import { usePalette } from '../theme/scheme';
import { getDiscStyle, memoizeStyle } from '../theme/styles';
import type { IconName } from '../theme/symbols';
import { PRESSED, tintOf, TOUCH_TARGET, type Colour, type Tone } from '../theme/tokens';

/** What `Icon` renders. The parts of list rows call this directly, which saves a component for each icon. */
export function renderGlyph(name: IconName, color: string, size = 20) {
  // The library's component wraps each glyph in two components, a state and an effect for dynamic
  // font loading. The font is linked into the app, so a Text suffices.
  return (
    <Text aria-hidden allowFontScaling={false} style={getGlyphStyle(size, color)}>
      {GLYPHS[name]}
    </Text>
  );
}

/** A decoration: screen readers skip it, so its meaning must also be in words. */
export function Icon({
  name,
  size,
  colour = 'quiet',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return renderGlyph(name, usePalette()[colour], size);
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
  const color = usePalette()[tone];
  return (
    <View style={getDiscStyle(size, tintOf(color))}>{renderGlyph(name, color, size / 2)}</View>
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
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, (pressed || disabled) && PRESSED]}
    >
      {renderGlyph(icon, palette[disabled ? 'quiet' : colour], 24)}
      {children}
    </Pressable>
  );
}

const getGlyphStyle = memoizeStyle((fontSize: number, color: string) => ({
  fontFamily: 'MaterialDesignIcons',
  fontSize,
  color,
}));

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
