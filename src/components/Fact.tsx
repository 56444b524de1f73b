import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { IconName } from '../theme/symbols';
import { SPACE, TOUCH_TARGET, type Colour, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An icon and a line of text, which wraps and is never cut off. */
export function Fact({ icon, tone, children }: { icon: IconName; tone?: Tone; children: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} colour={tone} />
      <Text size="small" colour={tone} fill>
        {children}
      </Text>
    </View>
  );
}

/** An address in a list row: two lines with an ellipsis, and all of it on a tap. */
export function FoldedAddress({ address }: { address: string }) {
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
      <Text size="small" numberOfLines={unfolded ? undefined : 2}>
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
  colour,
}: {
  label: string;
  value: string;
  strong?: boolean;
  colour?: Colour;
}) {
  return (
    <Row spread wrap>
      <Text
        size={strong ? 'body' : 'small'}
        weight={strong ? 'semibold' : 'regular'}
        colour={strong ? 'text' : 'quiet'}
      >
        {label}
      </Text>
      <Text size={strong ? 'title' : 'body'} weight={strong ? 'bold' : 'semibold'} colour={colour}>
        {value}
      </Text>
    </Row>
  );
}

const ONE_LINE = 20;
const ADDRESS_SLOP = (TOUCH_TARGET - ONE_LINE) / 2;

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
  address: { flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', gap: SPACE.s },
});
