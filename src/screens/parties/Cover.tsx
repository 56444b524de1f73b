import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Listing } from '../../../domain/model/listings';
import garland from '../../assets/garland.png';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { usePalette } from '../../theme/scheme';
import { getFillStyle, memoizeStyle } from '../../theme/styles';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { isOver, type Standing } from './standing';

const TONES = ['primary', 'secondary', 'warning'] as const;
const GARLAND_OFFSETS = [0, 40, 80, 120, 160];

interface Props {
  listing: Listing;
  standing: Standing;
  /** Sits at the end of the date's line. */
  children?: ReactNode;
}

/** The top of an event's card: bunting and its day, on a colour that the event keeps everywhere. */
export function Cover({ listing: { title, startAt, place }, standing, children }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const palette = usePalette();
  const hash = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = isOver(standing) ? 'quiet' : TONES[hash % TONES.length]!;
  const garlandOffset = GARLAND_OFFSETS[hash % GARLAND_OFFSETS.length]!;
  return (
    <View style={[styles.cover, getFillStyle(palette[tone])]}>
      <Image aria-hidden source={garland} style={getGarlandStyle(garlandOffset)} />
      <Row style={styles.line}>
        <Text size="title" colour="onFill" fill>
          {standing === 'ahead'
            ? format.instant(startAt, 'shortDay', place.timeZone)
            : t(`parties.standings.${standing}`)}
        </Text>
        {children}
      </Row>
    </View>
  );
}

// All cards share one decoded image, where an SVG would be parsed and drawn for each.
const getGarlandStyle = memoizeStyle((offset: number) => ({
  width: 'auto',
  height: 48,
  marginLeft: -offset,
}));

const styles = StyleSheet.create({
  cover: {
    marginTop: -SPACE.l,
    marginHorizontal: -SPACE.l,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  line: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACE.xs,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
});
