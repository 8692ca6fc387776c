const en = {};

const es: typeof en = {};

export const documentStrings = {en, es};
