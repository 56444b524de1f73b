import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MARK } from '../../src/theme/mark';
import { PALETTES, type Palette } from '../../src/theme/tokens';
import { drawGarland } from './garland';

// Redraws both platforms' icons and launch pictures, and the covers' garland: npm run icons

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Bunting/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const { light, dark } = PALETTES;

/** The mark in the middle of a square, taking `share` of its width. */
function square(size: number, share: number, palette: Palette, ground = '') {
  const side = MARK.width / share;
  const pennants = MARK.pennants.map(
    ({ colour, outline }) =>
      `<path d="${outline}" fill="${palette[colour]}" stroke="${palette[colour]}" stroke-width="3"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
    ${ground}
    <g transform="translate(${(side - MARK.width) / 2} ${(side - MARK.height) / 2})" stroke-linejoin="round" stroke-linecap="round">
      <path d="${MARK.string}" fill="none" stroke="${palette.quiet}" stroke-width="2"/>${pennants.join('')}
    </g></svg>`;
  return sharp(Buffer.from(svg));
}

async function save(file: string, picture: ReturnType<typeof square>) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, await picture.png().toBuffer());
}

const disc = `<circle cx="50%" cy="50%" r="48%" fill="${light.card}"/>`;
for (const [density, scale] of Object.entries(DENSITIES)) {
  void save(`${ANDROID}/mipmap-${density}/ic_launcher.png`, square(48 * scale, 0.78, light, disc));
  // Launchers may crop an adaptive icon to the middle 66 of its 108 dp.
  void save(
    `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
    square(108 * scale, 0.54, light),
  );
}
void save(`${ANDROID}/drawable-xxhdpi/launch_mark.png`, square(540, 1, light));
void save(`${ANDROID}/drawable-night-xxhdpi/launch_mark.png`, square(540, 1, dark));

// The App Store refuses an icon that has an alpha channel.
void save(
  `${IOS}/AppIcon.appiconset/icon.png`,
  square(1024, 0.84, light).flatten({ background: light.card }),
);
void save(`${IOS}/LaunchMark.imageset/light.png`, square(540, 1, light));
void save(`${IOS}/LaunchMark.imageset/dark.png`, square(540, 1, dark));

void save('src/assets/garland.png', sharp(Buffer.from(drawGarland(light.onPhoto, 3))));
