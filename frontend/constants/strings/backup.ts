const en = {};

const es: typeof en = {};

export const backupStrings = {en, es};
