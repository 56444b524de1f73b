import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Point } from '../../../domain/model/place';
import { IconButton } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Action } from '../../hooks/useAction';
import { themedStyles, usePalette } from '../../theme/scheme';
import { SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { MapFrame } from './MapFrame';

interface Props {
  pin: Point;
  onMovePin(pin: Point): void;
  locate: Action;
}

/** The picker's map, with a button that brings the pin to the current position. */
export function PinBoard({ pin, onMovePin, locate }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.board}>
      <MapFrame pin={pin} label={t('places.map')} onMovePin={onMovePin} />
      <View style={styles.locate}>
        {locate.busy ? (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
        ) : (
          <IconButton
            icon="crosshairs-gps"
            colour="primary"
            label={t('places.useCurrent')}
            onPress={locate.run}
          />
        )}
      </View>
      <Text size="caption" colour="quiet" centred>
        {t('places.moveHint')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  board: { flexGrow: 1, gap: SPACE.s },
  locate: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.scrim}`,
  },
}));
