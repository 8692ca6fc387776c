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

export function isSameText(first: string, second: string): boolean {
  return foldText(first) === foldText(second);
}
