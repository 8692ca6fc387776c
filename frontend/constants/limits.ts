export const HISTORY_DAYS = 90;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_RECENT_PICTURES = 12;

// Each list is one stored value, and Android cannot read one over 2 MB.
export const MAX_PHOTOS_PER_CHILD = 5000;
export const MAX_QUICK_BOARDS_PER_CHILD = 200;
export const MAX_LOGS_PER_DAY = 400;

export const PIN_LENGTH = 4;
export const MAX_WRONG_PINS = 5;
export const PIN_BLOCK_MS = 60_000;
export const PIN_PAD_IDLE_MS = 90_000;

export const LOG_HOLD_MS = 600;
export const LOG_REPEAT_MS = 300;
export const DOUBLE_TAP_MS = 700;
export const SWAP_HOLD_MS = 250;
export const UNLOCK_HOLD_MS = 3000;
export const CELEBRATION_MS = 3500;
export const TOAST_MS = 6000;
export const FADE_MS = 160;

/** Wider than any screen, so that no slip of the finger cancels a press. */
export const ANY_DRIFT_PT = 10_000;

export const MAX_QUERY_LENGTH = 100;
export const SEARCH_TIMEOUT_MS = 10_000;
export const DOWNLOAD_TIMEOUT_MS = 30_000;
