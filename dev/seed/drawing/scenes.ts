import type { Category } from '../../../domain/roles';
import {
  backdrop,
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
  type Scene,
} from './shapes';
import { bulb, confetti, crowd, flower, GLOW, pennants } from './trimmings';

const LEAF = '#4F9D69';
const TOMATO = '#E4572E';
const PEACH = '#F9A03F';

const plates: Scene = ({ between, deep, dark }) => {
  const plate = () =>
    disc(8, 12, 270, dark, 0.3) +
    disc(0, 0, 270, '#FFFFFF') +
    disc(0, 0, 215, '#F4EFE6') +
    ring(13, () => oval(0, -between(105, 135), 34, 66, LEAF)) +
    ring(8, index => disc(0, -between(85, 115), between(30, 42), index % 2 ? TOMATO : PEACH)) +
    disc(0, 0, 52, GLOW) +
    ring(9, () => disc(0, -between(10, 150), 5, dark));
  return [
    backdrop(deep, dark),
    placed(130, 130, plate(), 20, 0.6),
    placed(1080, 790, plate(), 50, 0.65),
    placed(600, 450, plate()),
    box(915, 230, 22, 360, GLOW, 11),
    box(263, 340, 22, 360, GLOW, 11),
  ];
};

const cake: Scene = easel => {
  const { accent, light, deep } = easel;
  const tier = (level: number) => {
    const [half, top] = [270 - level * 70, 590 - level * 135];
    const icing = times(half / 20, index => disc(620 - half + index * 40, top + 26, 20, '#FFFFFF'));
    return (
      box(600 - half, top, 2 * half, 140, accent(level), 16) +
      box(600 - half, top, 2 * half, 28, '#FFFFFF', 12) +
      icing
    );
  };
  return [
    backdrop(light, accent(3)),
    confetti(easel, 40),
    box(0, 790, WIDTH, 110, deep),
    times(3, index =>
      placed(540 + index * 60, 250, box(-7, 0, 14, 75, deep, 5) + oval(0, -22, 11, 20, '#FFB703')),
    ),
    times(3, tier),
    box(280, 725, 640, 26, '#FFFFFF', 13),
    shape('M550 745H650L700 820H500Z', '#FFFFFF'),
  ];
};

const stage: Scene = easel => {
  const { accent, between, dark, deep } = easel;
  const beam = (index: number) => {
    const [from, to] = [100 + index * 200, between(200, 1000)];
    return (
      shape(`M${from} 40L${to - 150} 900H${to + 150}Z`, accent(index), 0.35) +
      disc(from, 45, 26, GLOW)
    );
  };
  const singer =
    disc(0, 0, 46, dark) +
    shape('M-58 60H58L44 340H14L0 220L-14 340H-44Z', dark) +
    line('M-50 75L-135 -30M50 75L105 120L112 30M112 20V340', dark, 20);
  return [
    backdrop(dark, deep),
    times(6, beam),
    disc(600, 430, 220, GLOW, 0.55),
    placed(600, 330, singer),
    box(330, 665, 540, 30, dark, 8),
    crowd(easel),
  ];
};

const record: Scene = easel => {
  const { accent, between, dark, light } = easel;
  const level = (index: number) => {
    const height = between(120, 620);
    return box(index * 60 + 8, HEIGHT - height, 44, height + 20, light, 20);
  };
  return [
    backdrop(accent(0), accent(1)),
    times(20, level),
    times(
      7,
      index => disc(600, 440, 330 - index * 32, '#55556A') + disc(600, 440, 327 - index * 32, dark),
    ),
    disc(600, 440, 110, accent(2)),
    disc(600, 440, 14, light),
    line('M960 130L900 470L790 570', '#FFFFFF', 18),
    disc(960, 130, 44, dark),
  ];
};

const speakers: Scene = easel => {
  const { accent, dark, deep } = easel;
  const cone = (y: number, radius: number) =>
    disc(0, y, radius, accent(1)) +
    disc(0, y, radius * 0.85, deep) +
    disc(0, y, radius * 0.3, dark);
  const cabinet = box(-150, -540, 300, 540, dark, 22) + cone(-410, 70) + cone(-170, 118);
  return [
    backdrop(accent(0), deep),
    times(5, index => disc(600, 520, 700 - index * 100, '#FFFFFF', 0.08)),
    placed(290, 780, cabinet, 0, 0.7),
    placed(910, 780, cabinet, 0, 0.7),
    placed(600, 780, cabinet, 0, 1.1),
    box(0, 775, WIDTH, 125, dark),
  ];
};

const arch: Scene = ({ accent, between, light, deep }) => {
  const along = (count: number, draw: (index: number) => string) =>
    times(count, index =>
      placed(
        600,
        470,
        placed(0, -between(280, 330), draw(index), between(0, 90), between(0.7, 1.15)),
        -135 + (270 * index) / (count - 1),
      ),
    );
  return [
    backdrop(light, '#FFFFFF'),
    box(0, 740, WIDTH, 160, deep),
    shape('M500 740H700L820 900H380Z', light),
    along(46, () => oval(0, 0, 26, 78, LEAF)),
    along(17, index => flower(accent(index))),
  ];
};

const balloons: Scene = easel => {
  const { accent, between, light, deep } = easel;
  const balloon = (index: number) => {
    const [x, y] = [
      270 + (index % 5) * 165 + between(-30, 30),
      170 + Math.floor(index / 5) * 150 + between(-45, 45),
    ];
    return placed(
      x,
      y,
      oval(0, 0, 88, 106, accent(index)) +
        shape('M0 100L14 122H-14Z', accent(index)) +
        disc(-32, -42, 18, '#FFFFFF', 0.5),
      (x - 600) / 18,
    );
  };
  return [
    backdrop(light, '#FFFFFF'),
    confetti(easel),
    times(9, index => line(`M${280 + index * 80} 480L600 900`, deep, 3)),
    times(15, balloon),
  ];
};

const hall: Scene = ({ accent, between, dark, deep, light }) => {
  const opening = 'M-36 0V-110A36 36 0 0 1 36 -110V0Z';
  return [
    backdrop(deep, accent(0)),
    times(40, () => disc(between(0, WIDTH), between(0, 380), between(1, 4), '#FFFFFF')),
    times(7, index => disc(index * 200, 700, between(120, 200), dark, 0.55)),
    box(300, 450, 600, 300, light),
    shape('M255 460L600 250L945 460Z', dark),
    disc(600, 380, 36, GLOW),
    times(5, index =>
      placed(380 + index * 110, 700, shape(opening, index === 2 ? deep : '#FFC857')),
    ),
    box(0, 720, WIDTH, 180, dark),
    shape('M560 720H640L760 900H440Z', GLOW, 0.5),
    garland(70, 110, dark, bulb),
  ];
};

const banquet: Scene = ({ accent, dark, deep, light }) => {
  const candle = box(-7, -90, 14, 90, light) + placed(0, -122, bulb());
  const vase = line('M0 -40V-130', LEAF, 8) + oval(0, -36, 26, 38, light);
  return [
    backdrop(dark, deep),
    times(3, index => garland(20 + index * 90, 120 - index * 30, dark, bulb)),
    box(0, 760, WIDTH, 140, dark),
    times(7, index =>
      placed(
        210 + index * 130,
        590,
        index % 2 ? vase + placed(0, -150, flower(accent(index)), 0, 0.8) : candle,
      ),
    ),
    box(130, 585, 940, 150, '#FFFFFF', 14),
    times(5, index =>
      placed(
        240 + index * 180,
        650,
        line('M-44 100V190M44 100V190', accent(0), 12) + box(-54, 0, 108, 120, accent(0), 30),
      ),
    ),
  ];
};

const checklist: Scene = easel => {
  const { accent, between, deep, dark, light } = easel;
  const item = (index: number) =>
    placed(
      470,
      380 + index * 105,
      disc(0, 0, 30, accent(index)) +
        line('M-13 0L-3 11L15 -11', '#FFFFFF', 8) +
        box(55, -11, between(130, 240), 22, '#D5DAE3', 11),
    );
  return [
    backdrop(light, accent(3)),
    pennants(easel, 30),
    box(370, 250, 460, 590, deep, 28),
    box(400, 290, 400, 520, '#FFFFFF', 12),
    box(520, 228, 160, 76, dark, 20),
    times(4, item),
  ];
};

const post: Scene = ({ accent, between, dark, light }) => {
  const heart = (fill: string) => shape('M0 40C-90 -20 -35 -75 0 -28C35 -75 90 -20 0 40Z', fill);
  const phone =
    box(-190, -340, 380, 680, dark, 48) +
    box(-170, -320, 340, 640, '#FFFFFF', 32) +
    disc(-115, -255, 28, accent(2)) +
    box(-70, -266, 160, 22, '#D5DAE3', 11) +
    box(-170, -200, 340, 340, accent(0)) +
    placed(0, -25, heart('#FFFFFF'), 0, 2) +
    box(-140, 180, 280, 22, '#D5DAE3', 11) +
    box(-140, 230, 180, 22, '#D5DAE3', 11);
  return [
    backdrop(accent(1), accent(2)),
    times(22, () =>
      placed(
        between(0, WIDTH),
        between(0, HEIGHT),
        heart(light),
        between(-30, 30),
        between(0.4, 1.1),
      ),
    ),
    placed(600, 450, phone, between(-10, 10)),
  ];
};

const fireworks: Scene = easel => {
  const { accent, between, dark, deep } = easel;
  const burst = (colour: string) =>
    ring(18, () => line(`M0 -50V-${between(110, 150)}`, colour, 7) + disc(0, -175, 7, GLOW));
  return [
    backdrop(dark, deep),
    times(5, index =>
      placed(
        160 + index * 220,
        index % 2 ? between(400, 480) : between(170, 260),
        burst(accent(index)),
        0,
        between(0.7, 1.2),
      ),
    ),
    crowd(easel),
  ];
};

export const SCENES: Record<Category, Scene[]> = {
  planning: [banquet, checklist, arch, fireworks],
  performance: [stage, record, fireworks],
  catering: [plates, cake, banquet],
  decor: [arch, balloons, banquet],
  equipment: [speakers, stage, record],
  venue: [hall, banquet, arch],
  promotion: [post, fireworks, stage],
  other: [balloons, fireworks, cake],
};
