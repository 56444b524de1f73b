import { View } from 'react-native';
import { themedStyles, usePalette } from '../theme/scheme';
import type { Tone } from '../theme/tokens';

/** A bar filled to `share`, from 0 to 1. Say the figures in words beside it. */
export function Meter({
  share,
  label,
  tone = 'primary',
}: {
  share: number;
  label: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: usePalette()[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { height: 8, borderRadius: 4, backgroundColor: palette.border },
  fill: { height: 8, borderRadius: 4 },
}));
