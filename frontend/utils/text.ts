/** One line, single spaces, and one spelling for each accented letter. */
export function tidyText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The form in which typed text is compared: no case, accents or stray spaces. */
export function foldText(text: string): string {
  return tidyText(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

/** Nobody need find a name's emoji on the keyboard, unless it has nothing else. */
export function isNameTyped(typed: string, name: string): boolean {
  const lettersOf = (text: string) =>
    foldText(text).replace(/[^\p{L}\p{N}]/gu, '') || foldText(text);
  return lettersOf(typed) === lettersOf(name);
}

export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}
