import {AVATAR_COLORS, PALETTES} from '@/constants/palette';

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG 2 defines it. */
function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

function pairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(front => backgrounds.map(back => [front, back]));
}

const GROUNDS = ['page', 'tint', 'panel'];

const TEXT = [
  ...pairs(['ink', 'soft', 'accent', 'danger'], GROUNDS),
  ...pairs(['on-action'], ['action', 'accent', 'danger', 'completed']),
  ...pairs(['on-tag'], ['first', 'middle', 'then']),
];

const MARKS = pairs(['completed', 'more-time', 'outline'], GROUNDS);

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  it.each(TEXT)('keeps %s text readable on %s', (front, back) => {
    expect(contrast(palette[front], palette[back])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(MARKS)('keeps a %s mark visible on %s', (front, back) => {
    expect(contrast(palette[front], palette[back])).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.entries(AVATAR_COLORS))(
  'keeps an initial readable on %s',
  (_name, color) => {
    expect(contrast(PALETTES.light['on-tag'], color)).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);
