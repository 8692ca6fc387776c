export const MAX_PAGE_WIDTH = 720;
export const MAX_SHEET_WIDTH = 600;
export const GRID_GUTTER = 16;
export const MIN_SYMBOL_TILE_WIDTH = 82;
