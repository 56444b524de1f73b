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

/** The SVG of the bunting on a public event's cover, at `scale` pixels per point. */
export function drawGarland(colour: string, scale: number): string {
  const layers = LAYERS.map(
    ({ opacity, outline }) => `<path d="${outline}" fill="${colour}" fill-opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH * scale}" height="${HEIGHT * scale}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <path d="${STRING}" fill="none" stroke="${colour}" stroke-opacity="0.7"/>${layers.join('')}
    </svg>`;
}
