import { View } from 'react-native';
import { mapStyles, themedStyles } from '../theme/scheme';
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
  const barsByColour = useBarsByColour();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={barsByColour.border}
    >
      <View style={[barsByColour[tone], { width: `${percent}%` }]} />
    </View>
  );
}

const useBarsByColour = themedStyles(palette =>
  mapStyles(palette, backgroundColor => ({ height: 8, borderRadius: 4, backgroundColor })),
);
