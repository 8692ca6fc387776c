const en = {};

const es: typeof en = {};

export const scheduleStrings = {en, es};
