import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GRID_GUTTER} from '@/constants/layout';

/** As many columns as fit in a page or sheet of at most `maxWidth`. */
export function useTileGrid(maxWidth: number, minTileWidth: number) {
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const gridWidth =
    Math.min(width - insets.left - insets.right, maxWidth) - 2 * GRID_GUTTER;
  const columns = Math.max(
    2,
    Math.floor(gridWidth / (minTileWidth * Math.max(1, fontScale))),
  );
  return {columns, tileWidth: Math.floor(gridWidth / columns)};
}
