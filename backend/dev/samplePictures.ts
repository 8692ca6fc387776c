import sharp from 'sharp';

import {type Palette, PALETTES, type Scene, SCENES} from './scenes';

export const LONG_EDGES_PX = {webformat: 640, large: 1280};

// In the scenes' units: each frame holds their 100 by 100 square.
const FRAMES = [
  {width: 150, height: 100},
  {width: 100, height: 150},
  {width: 100, height: 100},
  {width: 176, height: 100},
];

type Picture = {id: number; scene: Scene; palette: Palette};

export const PICTURES: Picture[] = SCENES.flatMap(scene =>
  PALETTES.map(palette => ({scene, palette})),
).map((picture, index) => ({id: index + 1, ...picture}));

export function drawJpeg(
  {id, scene, palette}: Picture,
  longEdgePx: number,
): Promise<Buffer> {
  const {width, height} = FRAMES[id % FRAMES.length];
  const scale = longEdgePx / Math.max(width, height);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}"
    stroke-linecap="round" stroke-linejoin="round">
    ${scene.backdrop(palette)}${scene.subject(palette)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
