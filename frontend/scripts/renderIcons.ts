import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const ASSETS = path.join(__dirname, '../assets');
const TINT = '#E4EFEF';

type Icon = {
  name: string;
  drawing: string;
  sizePx: number;
  /** The share of the icon's width that the drawing takes. */
  scale: number;
  ground?: 'square' | 'disc';
};

// Android may mask all but a circle of 66/108 of an adaptive icon's width.
const ADAPTIVE_SCALE = 0.54;

const ICONS: Icon[] = [
  {name: 'icon', drawing: 'mark', sizePx: 1024, scale: 0.88, ground: 'square'},
  {name: 'adaptive-icon', drawing: 'mark', sizePx: 1024, scale: ADAPTIVE_SCALE},
  {
    name: 'monochrome-icon',
    drawing: 'silhouette',
    sizePx: 1024,
    scale: ADAPTIVE_SCALE,
  },
  // The disc keeps the ink outlines visible on the dark splash screen.
  {
    name: 'splash-icon',
    drawing: 'mark',
    sizePx: 1024,
    scale: 0.76,
    ground: 'disc',
  },
  {name: 'notification-icon', drawing: 'silhouette', sizePx: 96, scale: 1},
];

function draw(drawing: string, sizePx: number): Sharp {
  return sharp(path.join(ASSETS, 'drawings/icon', `${drawing}.svg`)).resize(
    sizePx,
  );
}

async function compose({drawing, sizePx, scale, ground}: Icon): Promise<Sharp> {
  const margin = Math.round((sizePx * (1 - scale)) / 2);
  const mark = await draw(drawing, sizePx - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .toBuffer();

  if (ground === 'square') return sharp(mark).flatten({background: TINT});
  if (ground === 'disc') return draw('disc', sizePx).composite([{input: mark}]);
  return sharp(mark);
}

async function main(): Promise<void> {
  for (const icon of ICONS) {
    const image = await compose(icon);
    await image.toFile(path.join(ASSETS, 'images', `${icon.name}.png`));
  }
}

void main();
