import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import sharp from 'sharp';

import {SYMBOLS} from '@/constants/symbols/catalog';
import openmojiHexcodes from '@/scripts/openmojiHexcodes.json';

const SIZE_PX = 1024;
const MARGIN_PX = 80;
// Flat colours need a short palette; the spare entries smooth the edges.
const PALETTE_COLOURS = 16;

const FRONTEND = path.join(__dirname, '..');
const HEXCODES: Record<string, string | undefined> = openmojiHexcodes;

function sourceOf(id: string): string {
  const hexcode = HEXCODES[id];
  if (hexcode) return require.resolve(`openmoji/color/svg/${hexcode}.svg`);

  const drawing = path.join(FRONTEND, 'assets/drawings', `${id}.svg`);
  if (existsSync(drawing)) return drawing;

  throw new Error(
    `"${id}" has no picture: add it to scripts/openmojiHexcodes.json or draw assets/drawings/${id}.svg.`,
  );
}

// Sources differ in their padding, so each is trimmed and given the same margin.
async function renderPicture(id: string): Promise<void> {
  const background = 'white';
  const oversized = await sharp(sourceOf(id))
    .resize(SIZE_PX * 2)
    .flatten({background})
    .toBuffer();
  const inner = SIZE_PX - 2 * MARGIN_PX;

  await sharp(oversized)
    .trim({background})
    .resize(inner, inner, {fit: 'contain', kernel: 'linear', background})
    .extend({
      top: MARGIN_PX,
      right: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      background,
    })
    .png({colours: PALETTE_COLOURS, dither: 0, compressionLevel: 9})
    .toFile(path.join(FRONTEND, 'assets/symbols', `${id}.png`));
}

// Metro bundles an asset only when its path is written out in a require().
async function writeImageTable(ids: string[]): Promise<void> {
  const filepath = path.join(FRONTEND, 'constants/symbols/images.ts');
  const rows = ids.map(id => `'${id}': require('@/assets/symbols/${id}.png')`);
  const source = `// Written by \`npm run symbols -w frontend\`. Do not edit.
    export const SYMBOL_IMAGES: Record<string, number> = {${rows.join(',')}};`;
  const style = await resolveConfig(filepath);
  await writeFile(filepath, await format(source, {...style, filepath}));
}

async function main(): Promise<void> {
  const ids = SYMBOLS.map(symbol => symbol.id).sort();
  await Promise.all(ids.map(renderPicture));
  await writeImageTable(ids);
  console.log(`Rendered ${ids.length} symbols.`);
}

void main();
