// Draws every icon in assets/icon/ from mark.svg. Run it with "npm run icons" after changing the mark.
import fs from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const FOLDER = path.resolve(__dirname, '../assets/icon');
const BLUE = '#1976D2';

interface Icon {
  file: string;
  pixels: number;
  /** The mark's width, as a percentage of the icon's. */
  markSize: number;
  ground: 'square' | 'rounded' | 'none';
}

const ICONS: Icon[] = [
  { file: 'icon.png', pixels: 1024, markSize: 72, ground: 'square' },
  // Android launchers may crop all but the middle 61%.
  { file: 'adaptive-icon.png', pixels: 1024, markSize: 50, ground: 'none' },
  { file: 'notification-icon.png', pixels: 96, markSize: 96, ground: 'none' },
  { file: 'favicon.png', pixels: 96, markSize: 84, ground: 'rounded' },
];

const GROUNDS: Record<Icon['ground'], string> = {
  square: `<rect width="100" height="100" fill="${BLUE}"/>`,
  rounded: `<rect width="100" height="100" rx="22" fill="${BLUE}"/>`,
  none: '',
};

const mark = fs.readFileSync(path.join(FOLDER, 'mark.svg'), 'utf8');

for (const { file, pixels, markSize, ground } of ICONS) {
  const margin = (100 - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${GROUNDS[ground]}
    <g transform="translate(${margin} ${margin}) scale(${markSize / 100})">${mark}</g>
  </svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  fs.writeFileSync(path.join(FOLDER, file), picture.asPng());
}
