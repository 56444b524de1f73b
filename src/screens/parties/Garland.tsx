import Svg, { Path } from 'react-native-svg';

const WIDTH = 1200;
const HEIGHT = 48;
const SWAG = { width: 200, sag: 20, pennants: 7 };
const PENNANT = { halfWidth: 11, length: 23 };
const OPACITIES = [0.95, 0.35, 0.65];

/** The string hangs in swags, each a parabola between two nails. */
function heightAt(x: number): number {
  const along = (x % SWAG.width) / SWAG.width;
  return 4 * SWAG.sag * along * (1 - along);
}

/** A pennant hangs square to the string, so those on a slope lean outwards. */
function pennantAt(x: number): string {
  const [left, right] = [x - PENNANT.halfWidth, x + PENNANT.halfWidth];
  const slope = (heightAt(right) - heightAt(left)) / (right - left);
  const tip = [x - slope * PENNANT.length, heightAt(x) + PENNANT.length];
  const corners = [left, heightAt(left), right, heightAt(right), ...tip];
  return `M${corners.map(value => value.toFixed(1)).join(' ')}Z`;
}

const SWAGS = WIDTH / SWAG.width;
const STRING = `M0 0${` q${SWAG.width / 2} ${2 * SWAG.sag} ${SWAG.width} 0`.repeat(SWAGS)}`;
const PENNANTS = Array.from({ length: SWAGS * SWAG.pennants }, (_, index) =>
  pennantAt(((index + 0.5) * SWAG.width) / SWAG.pennants),
);
const LAYERS = OPACITIES.map((opacity, layer) => ({
  opacity,
  outline: PENNANTS.filter((_, index) => index % OPACITIES.length === layer).join(''),
}));

/** Bunting across its parent. `shift` slides it sideways, so that no two look the same. */
export function Garland({ colour, shift }: { colour: string; shift: number }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`${shift % SWAG.width} 0 ${WIDTH - SWAG.width} ${HEIGHT}`}
      preserveAspectRatio="xMinYMin slice"
    >
      <Path d={STRING} fill="none" stroke={colour} strokeOpacity={0.7} />
      {LAYERS.map(({ opacity, outline }) => (
        <Path key={opacity} d={outline} fill={colour} fillOpacity={opacity} />
      ))}
    </Svg>
  );
}
