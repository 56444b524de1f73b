import { View } from 'react-native';
import { usePalette } from '../theme/scheme';
import { memoizeStyle } from '../theme/styles';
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
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={getBarStyle(palette.border, 100)}
    >
      <View style={getBarStyle(palette[tone], percent)} />
    </View>
  );
}

const getBarStyle = memoizeStyle((backgroundColor: string, percent: number) => ({
  width: `${percent}%`,
  height: 8,
  borderRadius: 4,
  backgroundColor,
}));
