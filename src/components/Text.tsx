import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { themedStyles } from '../theme/scheme';
import { FONTS, TYPE, type Colour } from '../theme/tokens';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  weight?: keyof typeof FONTS;
  colour?: Colour;
  centred?: boolean;
  /** Takes the room that is left in a row, and wraps within it. */
  fill?: boolean;
}

export function Text({
  size = 'body',
  weight,
  colour = 'text',
  centred,
  fill,
  style,
  ...props
}: Props) {
  const colours = useColours();
  return (
    <NativeText
      {...props}
      style={[
        sizes[size],
        colours[colour],
        weight && weights[weight],
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

function stylePer<Name extends string, Value>(
  table: Record<Name, Value>,
  style: (value: Value) => TextStyle,
) {
  const entries = Object.entries<Value>(table).map(([name, value]) => [name, style(value)]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

const useColours = themedStyles(palette => stylePer(palette, color => ({ color })));
const sizes = StyleSheet.create(
  stylePer(TYPE, type => ({ ...type, flexShrink: 1, maxWidth: '100%' })),
);
const weights = StyleSheet.create(stylePer(FONTS, fontFamily => ({ fontFamily })));
const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
