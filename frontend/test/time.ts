/** When every test starts: a Thursday, at ten in the morning. */
export const NOW = new Date(2027, 0, 7, 10, 0);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
