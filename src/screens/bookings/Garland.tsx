import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { usePalette } from '../../theme/scheme';
import type { IconName } from '../../theme/symbols';
import type { Colour, Tone } from '../../theme/tokens';

export interface PennantLook {
  icon: IconName;
  tone: Tone;
  state: 'reached' | 'next' | 'ahead';
}

const CLOTH = { width: 56, height: 62, outline: 'M3 2 H53 L28 59 Z' };
/** The string is drawn for a usual phone's width, and stretches to any other. */
const STRING = { width: 360, sag: 18, top: 2 };
const HEIGHT = STRING.sag + CLOTH.height;
const FILLS_IN = 500;

/** Where a pennant hangs, and how it tilts, at a share of the way along the string's parabola. */
function hangingAt(share: number) {
  const slope = (4 * STRING.sag * (1 - 2 * share)) / STRING.width;
  return [
    { translateY: 4 * STRING.sag * share * (1 - share) },
    { rotate: `${Math.atan(slope)}rad` },
  ];
}

/** Pennants spread evenly on a sagging string. A drawing only: say what it shows in words. */
export function Garland({
  pennants,
  style,
}: { pennants: PennantLook[] } & Pick<ViewProps, 'style'>) {
  const palette = usePalette();
  const { width, sag, top } = STRING;
  return (
    <View aria-hidden style={[styles.garland, style]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${width} ${HEIGHT}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={`M0 ${top} Q${width / 2} ${top + 2 * sag} ${width} ${top}`}
          fill="none"
          stroke={palette.quiet}
          strokeWidth={1.5}
        />
      </Svg>
      {pennants.map((pennant, index) => (
        <View
          key={pennant.icon}
          style={[styles.hung, { transform: hangingAt((index + 0.5) / pennants.length) }]}
        >
          <Pennant {...pennant} />
        </View>
      ))}
    </View>
  );
}

function Pennant({ icon, tone, state }: PennantLook) {
  const filled = state === 'reached' ? 1 : 0;
  const [opacity] = useState(() => new Animated.Value(filled));
  useEffect(() => {
    const filling = Animated.timing(opacity, {
      toValue: filled,
      duration: FILLS_IN,
      useNativeDriver: true,
    });
    filling.start();
    return () => filling.stop();
  }, [opacity, filled]);

  const isNext = state === 'next';
  return (
    <>
      <Cloth
        icon={icon}
        fill="page"
        edge={isNext ? tone : 'border'}
        ink={isNext ? tone : 'quiet'}
        dashed={isNext}
      />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Cloth icon={icon} fill={tone} edge={tone} ink="onFill" />
      </Animated.View>
    </>
  );
}

type ClothProps = Record<'fill' | 'edge' | 'ink', Colour> & { icon: IconName; dashed?: boolean };

function Cloth({ icon, fill, edge, ink, dashed }: ClothProps) {
  const palette = usePalette();
  return (
    <>
      <Svg width={CLOTH.width} height={CLOTH.height}>
        <Path
          d={CLOTH.outline}
          fill={palette[fill]}
          stroke={palette[edge]}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={dashed ? [5, 3] : undefined}
        />
      </Svg>
      <View style={styles.emblem}>
        <Icon name={icon} colour={ink} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  garland: { flexDirection: 'row', justifyContent: 'space-around', height: HEIGHT },
  hung: { width: CLOTH.width, height: CLOTH.height, transformOrigin: 'top' },
  emblem: { position: 'absolute', top: 9, left: 0, right: 0, alignItems: 'center' },
});
