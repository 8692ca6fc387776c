const en = {};

const es: typeof en = {};

export const quickBoardStrings = {en, es};
