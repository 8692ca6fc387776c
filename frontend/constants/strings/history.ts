const en = {};

const es: typeof en = {};

export const historyStrings = {en, es};
