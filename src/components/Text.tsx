import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '../theme/scheme';
import { getTextColourStyle, memoizeStyle } from '../theme/styles';
import { FONTS, TYPE, type Colour } from '../theme/tokens';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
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
        getTypeStyle(size),
        getTextColourStyle(palette[colour]),
        weight && getFontStyle(FONTS[weight]),
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const getTypeStyle = memoizeStyle((size: keyof typeof TYPE) => ({
  ...TYPE[size],
  flexShrink: 1,
  maxWidth: '100%',
}));
const getFontStyle = memoizeStyle((fontFamily: string) => ({ fontFamily }));
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
