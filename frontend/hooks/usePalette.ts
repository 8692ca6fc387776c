import {createContext, useContext} from 'react';

import {type Palette, PALETTES} from '@/constants/palette';

export const PaletteContext = createContext(PALETTES.light);

/** For what takes a color and no class: icons, drawings and native controls. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}
