import type { ReactNode } from 'react';
import { Image, Text, View } from 'react-native';
import type { Listing } from '../../../domain/model/listings';
import garland from '../../assets/garland.png';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles, usePalette } from '../../theme/scheme';
import { createTextStyle, FILL_ROW, memoizeStyle } from '../../theme/styles';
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
  const { t, instant } = useFormat();
  const styles = useStyles();
  const palette = usePalette();
  const hash = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = isOver(standing) ? 'quiet' : TONES[hash % TONES.length]!;
  const garlandOffset = GARLAND_OFFSETS[hash % GARLAND_OFFSETS.length]!;
  return (
    <View style={getCoverStyle(palette[tone])}>
      <Image aria-hidden source={garland} style={getGarlandStyle(garlandOffset)} />
      <View style={styles.line}>
        <Text style={styles.day}>
          {standing === 'ahead'
            ? instant(startAt, 'shortDay', place.timeZone)
            : t(`parties.standings.${standing}`)}
        </Text>
        {children}
      </View>
    </View>
  );
}

// All cards share one decoded image, where an SVG would be parsed and drawn for each.
const getGarlandStyle = memoizeStyle((offset: number) => ({
  width: 'auto',
  height: 48,
  marginLeft: -offset,
}));

const getCoverStyle = memoizeStyle((backgroundColor: string) => ({
  marginTop: -SPACE.l,
  marginHorizontal: -SPACE.l,
  overflow: 'hidden',
  borderTopLeftRadius: RADIUS.card,
  borderTopRightRadius: RADIUS.card,
  backgroundColor,
}));

const useStyles = themedStyles(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    marginTop: -SPACE.xs,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  day: { ...createTextStyle(palette.onFill, 'title'), ...FILL_ROW },
}));
