import type {Config} from 'tailwindcss';

import {MAX_PAGE_WIDTH} from './constants/layout';
import {PALETTES} from './constants/palette';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [name, `var(--color-${name})`]),
);

export default {
  content: ['./{app,components}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontSize: {
      title: ['36px', '44px'],
      large: ['24px', '30px'],
      heading: ['20px', '26px'],
      body: ['16px', '22px'],
      support: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    extend: {
      borderRadius: {field: '10px', card: '14px', panel: '18px', sheet: '20px'},
      maxWidth: {dialog: '420px', page: `${MAX_PAGE_WIDTH}px`},
    },
  },
} satisfies Config;
