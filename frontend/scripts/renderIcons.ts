import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const ASSETS = path.join(__dirname, '../assets');
const ICON_PX = 1024;
const NOTIFICATION_PX = 96;
const ON_TINT = {background: '#E4EFEF'};

function draw(name: string, sizePx: number): Sharp {
  const source = path.join(ASSETS, 'drawings/icon', `${name}.svg`);
  return sharp(source).resize(sizePx);
}

// The drawings are adaptive icons, of which only the middle two thirds show.
function drawWithoutBleed(name: string, sizePx: number): Sharp {
  const bleed = sizePx / 4;
  return draw(name, sizePx + 2 * bleed).extract({
    left: bleed,
    top: bleed,
    width: sizePx,
    height: sizePx,
  });
}

// On its own disc, one picture suits the light and the dark splash screen.
async function drawSplash(): Promise<Sharp> {
  const scene = await drawWithoutBleed('scene', ICON_PX)
    .flatten(ON_TINT)
    .toBuffer();
  return draw('disc', ICON_PX).composite([{input: scene, blend: 'in'}]);
}

async function main(): Promise<void> {
  const icons = {
    icon: drawWithoutBleed('scene', ICON_PX).flatten(ON_TINT),
    'adaptive-icon': draw('scene', ICON_PX),
    'monochrome-icon': draw('silhouette', ICON_PX),
    'splash-icon': await drawSplash(),
    'notification-icon': drawWithoutBleed('silhouette', NOTIFICATION_PX),
  };

  for (const [name, image] of Object.entries(icons)) {
    await image.toFile(path.join(ASSETS, 'images', `${name}.png`));
  }
}

void main();
