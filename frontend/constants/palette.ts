/** What a child sees keeps its colors in both themes. */
const FIXED = {
  picture: '#FFFFFF',
  placeholder: '#DDE4E6',
  first: '#A5D8E4',
  middle: '#DDE4E6',
  then: '#D9C8F2',
  'on-tag': '#18212B',
  scrim: '#0B1014',
};

const LIGHT = {
  ...FIXED,
  page: '#F7F7F5',
  tint: '#E4EFEF',
  panel: '#FFFFFF',
  ink: '#18212B',
  soft: '#555F6B',
  divider: '#DFE4E6',
  outline: '#7C8791',
  accent: '#1D6B78',
  action: '#18212B',
  'on-action': '#FFFFFF',
  completed: '#257A4B',
  'more-time': '#B26A00',
  danger: '#B3362D',
};

const DARK: Palette = {
  ...FIXED,
  page: '#1B1E20',
  tint: '#172628',
  panel: '#27343A',
  ink: '#F3F5F6',
  soft: '#AEB9C2',
  divider: '#38444C',
  outline: '#7C8A94',
  accent: '#7CC4D3',
  action: '#7CC4D3',
  'on-action': '#18212B',
  completed: '#6FCF97',
  'more-time': '#F2B65A',
  danger: '#F58F86',
};

export const PALETTES = {light: LIGHT, dark: DARK};

export const LIFT_SHADOW = `0 8px 24px ${FIXED.scrim}40`;

export const AVATAR_COLORS = {
  honey: '#F4C978',
  lilac: '#C3B1F0',
  sky: '#A5D8E4',
  mint: '#A8DDB8',
  rose: '#F5B5C8',
  peach: '#F7B994',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;
