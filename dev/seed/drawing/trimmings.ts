import {
  box,
  disc,
  garland,
  HEIGHT,
  line,
  oval,
  placed,
  ring,
  shape,
  times,
  WIDTH,
  type Easel,
} from './shapes';

export const GLOW = '#FFE9A8';

export const bulb = () => disc(0, 14, 30, GLOW, 0.22) + disc(0, 14, 11, GLOW);

export const pennants = ({ accent, dark }: Easel, top: number) =>
  garland(top, 90, dark, index => shape('M-34 0H34L0 78Z', accent(index)));

export const confetti = ({ accent, between }: Easel, count = 60) =>
  times(count, index =>
    placed(
      between(0, WIDTH),
      between(0, HEIGHT),
      box(0, 0, 22, 9, accent(index), 4),
      between(0, 180),
    ),
  );

export const flower = (petal: string) =>
  ring(8, () => oval(0, -34, 17, 32, petal)) + disc(0, 0, 17, GLOW);

export const crowd = ({ dark, between }: Easel) =>
  times(13, index => {
    const arm = index % 2 ? line(`M45 90L${between(60, 95)} -70`, dark, 22) : '';
    return placed(
      index * 100,
      between(730, 800),
      disc(0, 0, 40, dark) + oval(0, 160, 78, 125, dark) + arm,
    );
  });
