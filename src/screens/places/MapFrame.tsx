import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { PinMapProps } from '../../services/Device';
import { themedStyles } from '../../theme/scheme';
import { RADIUS } from '../../theme/tokens';

/** The device's map in a rounded frame. One whose pin can move takes all the room that is left. */
export function MapFrame(props: PinMapProps) {
  const styles = useStyles();
  const { PinMap } = useServices().device;
  return (
    <View style={[styles.frame, props.onMovePin && styles.growing]}>
      <PinMap {...props} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  growing: { flexGrow: 1 },
}));
