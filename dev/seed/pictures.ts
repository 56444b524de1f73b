import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { Category } from '../../domain/roles';
import { portrait } from './drawing/portrait';
import { SCENES } from './drawing/scenes';
import { HEIGHT, WIDTH, type Easel, type Scene } from './drawing/shapes';

const PALETTES = [
  {
    dark: '#1B1035',
    deep: '#5B2A86',
    light: '#FDEFF4',
    accents: ['#FF5D8F', '#FFB703', '#4CC9F0', '#C8A2F5'],
  },
  {
    dark: '#0B2530',
    deep: '#1D6A73',
    light: '#EAF7F3',
    accents: ['#E76F51', '#E9C46A', '#2A9D8F', '#F7C9A8'],
  },
  {
    dark: '#101B3C',
    deep: '#2F54A8',
    light: '#EAF2FF',
    accents: ['#FF8A5B', '#5BC0EB', '#F25F8C', '#FDE08B'],
  },
  {
    dark: '#2E1220',
    deep: '#8C2F4B',
    light: '#FFF3E8',
    accents: ['#F28482', '#F6BD60', '#84A59D', '#F5CAC3'],
  },
  {
    dark: '#16261C',
    deep: '#3E6B4F',
    light: '#F7F5E6',
    accents: ['#F4A259', '#BC4B51', '#7FB7BE', '#F4E285'],
  },
];

function easelFor(seed: string, turn: number): Easel {
  const share = (salt: string) =>
    createHash('sha256')
      .update(seed + salt)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const { accents, ...tones } =
    PALETTES[(Math.floor(share('') * PALETTES.length) + turn) % PALETTES.length]!;
  let draws = 0;
  return {
    ...tones,
    accent: index => accents[index % accents.length]!,
    between: (low, high) => low + (high - low) * share(`${turn}:${draws++}`),
  };
}

async function paint(scene: Scene, easel: Easel): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene(easel).join('')}</svg>`;
  return (await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer()).toString('base64');
}

/** The `index`th picture of someone's work, as a base64 JPEG. Neighbours differ in scene and colours. */
export function drawPhoto(category: Category, name: string, index: number): Promise<string> {
  const scenes = SCENES[category];
  const round = Math.floor(index / scenes.length);
  return paint(scenes[(index + round) % scenes.length]!, easelFor(name, index));
}

/** A portrait, as a base64 JPEG. */
export const drawAvatar = (name: string) => paint(portrait, easelFor(name, 0));
