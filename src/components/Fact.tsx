import { useState } from 'react';
import { PixelRatio, Pressable, StyleSheet, Text, View } from 'react-native';
import { usePalette } from '../theme/scheme';
import { createTextStyle, FILL_ROW, getTextStyle, memoizeStyle, SPREAD_ROW } from '../theme/styles';
import type { IconName } from '../theme/symbols';
import { SPACE, TOUCH_TARGET, type Colour, type Palette, type Tone } from '../theme/tokens';
import { Icon, renderGlyph } from './Icon';

function renderFact(palette: Palette, icon: IconName, text: string, tone?: Tone) {
  return (
    <View style={styles.fact}>
      {renderGlyph(icon, palette[tone ?? 'quiet'])}
      <Text style={getFactTextStyle(palette[tone ?? 'text'])}>{text}</Text>
    </View>
  );
}

/** An icon and a line of text, which wraps and is never cut off. */
export function Fact({ icon, tone, children }: { icon: IconName; tone?: Tone; children: string }) {
  return renderFact(usePalette(), icon, children, tone);
}

/** About two lines of a card on a small phone, at the default text size. */
const MAX_UNTRUNCATED_LENGTH = 60;

/** An address in a list row. A short one is not a button, so a tap on it opens the row. */
export function RowAddress({ address }: { address: string }) {
  const palette = usePalette();
  if (address.length > MAX_UNTRUNCATED_LENGTH / PixelRatio.getFontScale())
    return <FoldedAddress address={address} />;
  return renderFact(palette, 'map-marker-outline', address);
}

/** Two lines with an ellipsis, and all of `address` on a tap. */
function FoldedAddress({ address }: { address: string }) {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={unfolded}
      hitSlop={ADDRESS_SLOP}
      onPress={() => setUnfolded(!unfolded)}
      style={styles.address}
    >
      <Icon name="map-marker-outline" />
      <Text
        numberOfLines={unfolded ? undefined : 2}
        style={getTextStyle(usePalette().text, 'small')}
      >
        {address}
      </Text>
    </Pressable>
  );
}

/** A label with its amount or other value at the end of the line. */
export function Figure({
  label,
  value,
  strong,
  colour = 'text',
}: {
  label: string;
  value: string;
  strong?: boolean;
  colour?: Colour;
}) {
  const palette = usePalette();
  const labelStyle = strong
    ? getTextStyle(palette.text, 'body', 'semibold')
    : getTextStyle(palette.quiet, 'small');
  const valueStyle = strong
    ? getTextStyle(palette[colour], 'title')
    : getTextStyle(palette[colour], 'body', 'semibold');
  return (
    <View style={SPREAD_ROW}>
      <Text style={labelStyle}>{label}</Text>
      <Text style={valueStyle}>{value}</Text>
    </View>
  );
}

const getFactTextStyle = memoizeStyle((colour: string) => ({
  ...createTextStyle(colour, 'small'),
  ...FILL_ROW,
}));

const ONE_LINE = 20;
const ADDRESS_SLOP = (TOUCH_TARGET - ONE_LINE) / 2;

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
  address: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', gap: SPACE.s },
});
