import { backdrop, box, disc, oval, shape, type Scene } from './shapes';

const SKINS = ['#F6D3B8', '#E3B08A', '#B97D55', '#7C4A2D'];
const HAIRS = ['#22181C', '#4A2C1D', '#8A4B24', '#C9963F'];

export const portrait: Scene = ({ accent, between, deep, light }) => {
  const any = (choices: string[]) => choices[Math.floor(between(0, choices.length))]!;
  const [skin, hair] = [any(SKINS), any(HAIRS)];
  const hairdos = [
    box(395, 190, 410, 520, hair, 190),
    disc(600, 160, 85, hair),
    disc(600, 350, 240, hair),
    '',
  ];
  return [
    backdrop(light, accent(0)),
    any(hairdos),
    oval(600, 900, 330, 250, deep),
    box(540, 520, 120, 190, skin, 60),
    oval(600, 400, 165, 195, skin),
    shape(
      'M430 400C400 130 800 130 770 400C740 330 690 300 660 270C600 320 480 320 430 400Z',
      hair,
    ),
    disc(538, 410, 15, '#22181C'),
    disc(662, 410, 15, '#22181C'),
    shape('M540 485H660Q600 570 540 485Z', '#FFFFFF'),
  ];
};
