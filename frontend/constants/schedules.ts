/** 0 is Sunday. */
export const DAYS_OF_WEEK = [0, 1, 2, 3, 4, 5, 6];

/** How long after its time a board still loads. */
export const DUE_WINDOW_HOURS = 2;

/** iOS drops pending notifications past 64, and the timer needs one. */
export const MAX_WEEKLY_REMINDERS = 60;
