import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/lib/design/colors';
import { renderSprigSvg } from '@/lib/design/sprig';

type IconStyle = {
  color: string;
  /** Transparent when omitted. */
  background?: string;
  /** The size of the sprig's square as a fraction of the image. */
  scale: number;
};

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const IMAGE_SIZE = 1024;
const ICON_SCALE = 0.84;
/** Android's masks keep only a central circle of 66 dp in the 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.54;

const { light, dark } = PALETTES;

const STYLES_BY_FILE_NAME: Record<string, IconStyle> = {
  'icon.png': { color: light.primary, background: light.surfaceMuted, scale: ICON_SCALE },
  'icon-dark.png': { color: dark.primary, scale: ICON_SCALE },
  'icon-adaptive.png': { color: light.primary, scale: ADAPTIVE_ICON_SCALE },
  'icon-monochrome.png': { color: 'black', scale: ADAPTIVE_ICON_SCALE },
  // Opaque, because Expo's Android splash generator darkens translucent pixels.
  'splash-light.png': { color: light.primary, background: light.background, scale: 1 },
  'splash-dark.png': { color: dark.primary, background: dark.background, scale: 1 },
};

function renderPng({ color, background, scale }: IconStyle): Buffer {
  const offset = (IMAGE_SIZE * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <g transform="translate(${offset} ${offset})">${renderSprigSvg(color, IMAGE_SIZE * scale)}</g>
  </svg>`;
  return new Resvg(svg, { background }).render().asPng();
}

for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderPng(style));
}
