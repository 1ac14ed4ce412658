// Draws the app's icons and splash from assets/mark.svg.
import { join } from 'node:path';
import sharp from 'sharp';
import { callPalettes } from '../constants/colors.ts';

const assets = join(import.meta.dirname, '../assets');
const purple = callPalettes.light.screen;

const pictures = [
  { name: 'icon', side: 1024, mark: 640, background: purple },
  // Android may crop to the middle 61%, in any shape.
  { name: 'adaptive-icon', side: 1024, mark: 500, background: 'transparent' },
  { name: 'splash', side: 512, mark: 360, background: 'transparent' },
  // Android's status bar keeps only a picture's outline, so the launcher's icon would be a blot.
  { name: 'notification-icon', side: 96, mark: 92, background: 'transparent' },
  { name: 'favicon', side: 96, mark: 76, background: purple },
  // For the installed web app, which may be cropped to a circle of 80% of the side.
  { name: '../public/icon-192', side: 192, mark: 116, background: purple },
  { name: '../public/icon-512', side: 512, mark: 308, background: purple },
];

for (const { name, side, mark, background } of pictures) {
  const input = await sharp(join(assets, 'mark.svg')).resize(mark).toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(join(assets, `${name}.png`));
}
