import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when a row's text needs the width that its extras would take. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
