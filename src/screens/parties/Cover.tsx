import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../domain/model/listings';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { usePalette } from '../../theme/scheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { Garland } from './Garland';
import { isOver, type Standing } from './standing';

const TONES = ['primary', 'secondary', 'warning'] as const;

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
  const lot = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = isOver(standing) ? 'quiet' : TONES[lot % TONES.length]!;
  return (
    <View style={[styles.cover, { backgroundColor: palette[tone] }]}>
      <Garland colour={palette.onPhoto} shift={lot} />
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
