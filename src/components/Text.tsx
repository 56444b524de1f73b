import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '../theme/scheme';
import { FILL_ROW, getTextStyle, type TextSize, type TextWeight } from '../theme/styles';
import type { Colour } from '../theme/tokens';

interface Props extends TextProps {
  size?: TextSize;
  weight?: TextWeight;
  colour?: Colour;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps within it. */
  fill?: boolean;
}

/** At a larger scale a price is wider than a small phone's card, and breaks between its digits. */
const MAX_DISPLAY_SCALE = 1.4;

export function Text({
  size = 'body',
  weight,
  colour = 'text',
  centred,
  fill,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={size === 'display' ? MAX_DISPLAY_SCALE : undefined}
      {...props}
      style={[
        getTextStyle(palette[colour], size, weight),
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' }, fill: FILL_ROW });
