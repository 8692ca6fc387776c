// The bounds of stored values. Lowering one makes saved data unreadable.
export const MIN_PANELS = 2;
export const MAX_PANELS = 7;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
export const MIN_TIMER_MINUTES = 1;
export const MAX_TIMER_MINUTES = 120;
export const MAX_LABEL_LENGTH = 40;
export const MAX_PROFILE_NAME_LENGTH = 30;
export const MAX_BOARD_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 300;
