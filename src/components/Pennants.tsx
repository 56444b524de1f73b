import Svg, { Path } from 'react-native-svg';
import { MARK } from '../theme/mark';
import { usePalette } from '../theme/scheme';

/** Bunting's mark. */
export function Pennants({ width }: { width: number }) {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * MARK.height) / MARK.width}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      <Path
        d={MARK.string}
        fill="none"
        stroke={palette.quiet}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {MARK.pennants.map(({ colour, outline }) => (
        <Path
          key={colour}
          d={outline}
          fill={palette[colour]}
          stroke={palette[colour]}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
