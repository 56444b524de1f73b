export const WIDTH = 1200;
export const HEIGHT = 900;

/** What a scene draws with. The same seed gives the same picture. */
export interface Easel {
  dark: string;
  deep: string;
  light: string;
  /** The accents, round and round. */
  accent(index: number): string;
  between(low: number, high: number): number;
}

export type Scene = (easel: Easel) => string[];

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const disc = (x: number, y: number, radius: number, fill: string, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const shape = (outline: string, fill: string, opacity = 1) =>
  `<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (course: string, stroke: string, width: number) =>
  `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

export const placed = (x: number, y: number, drawing: string, degrees = 0, scale = 1) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${drawing}</g>`;

/** Repeats a drawing evenly around the origin. */
export const ring = (count: number, draw: (index: number) => string) =>
  times(count, index => placed(0, 0, draw(index), (360 * index) / count));

export const backdrop = (top: string, bottom: string) =>
  `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
  box(0, 0, WIDTH, HEIGHT, 'url(#sky)');

/** A string that sags across the picture, with something hung along it. */
export function garland(top: number, sag: number, cord: string, hang: (index: number) => string) {
  const count = 14;
  const hung = times(count, index => {
    const along = (index + 0.5) / count;
    return placed(along * WIDTH, top + 4 * sag * along * (1 - along), hang(index));
  });
  return line(`M0 ${top} Q${WIDTH / 2} ${top + 2 * sag} ${WIDTH} ${top}`, cord, 4) + hung;
}
