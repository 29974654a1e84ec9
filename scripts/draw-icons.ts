// Draws app/assets from the emblem and the palette. Run it after changing either: npx tsx scripts/draw-icons.ts
import { join } from 'node:path';
import sharp from 'sharp';
import { EMBLEM } from '../app/src/theme/emblem';
import { LIGHT } from '../app/src/theme/palettes';
import { ROOT } from './programs';

const [light, , deep] = LIGHT.heroGradient;

const ground = (cornerRadius: number) => `
  <linearGradient id="violet" x2="1" y2="1"><stop stop-color="${light}"/><stop offset="1" stop-color="${deep}"/></linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#violet)"/>`;

const emblem = (scale: number, onlyColour?: string) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
     fill="none" stroke-width="${EMBLEM.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
    ${EMBLEM.strokes.map(({ path, colour }) => `<path d="${path}" stroke="${onlyColour ?? colour}"/>`).join('')}
  </g>`;

const PICTURES = [
  { name: 'icon', size: 1024, drawing: ground(0) + emblem(0.68) },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  { name: 'icon-foreground', size: 1024, drawing: emblem(0.5) },
  { name: 'splash', size: 512, drawing: emblem(0.8) },
  { name: 'notification', size: 96, drawing: emblem(1, LIGHT.onFill) },
  { name: 'favicon', size: 96, drawing: ground(22) + emblem(0.8) },
];

for (const { name, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${EMBLEM.viewBox}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(join(ROOT, 'app/assets', `${name}.png`));
}
