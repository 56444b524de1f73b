import { StyleSheet, Text, View } from 'react-native';
import type { Reputation } from '../../domain/model/people';
import { useFormat } from '../hooks/useFormat';
import { useTranslator } from '../hooks/useTranslator';
import { usePalette } from '../theme/scheme';
import { getTextStyle } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { renderGlyph } from './Icon';

/** A mean rating with its number of reviews, or "New" before the first. */
export function Rating({
  of: { ratingAvg, ratingCount },
}: {
  of: Pick<Reputation, 'ratingAvg' | 'ratingCount'>;
}) {
  const t = useTranslator();
  const format = useFormat();
  const palette = usePalette();
  const rated = ratingCount > 0;
  return (
    <View style={styles.row}>
      {renderGlyph(rated ? 'star' : 'star-outline', rated ? palette.warning : palette.quiet, 16)}
      <Text style={getTextStyle(palette.text, 'small', 'semibold')}>
        {rated ? format.rating(ratingAvg) : t('common.unrated')}
      </Text>
      {rated && (
        <Text style={getTextStyle(palette.quiet, 'small')}>
          {t('common.reviewCount', { count: ratingCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
});
