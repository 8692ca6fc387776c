import {foldText} from '@/utils/text';

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** The name itself, or the first of "Name (2)", "Name (3)"… that is not taken. */
export function freeName(
  name: string,
  others: {name: string}[],
  maxLength: number,
): string {
  const taken = new Set(others.map(other => foldText(other.name)));

  let candidate = name;
  for (let number = 2; taken.has(foldText(candidate)); number++) {
    const suffix = ` (${number})`;
    const stem = name.slice(0, maxLength - suffix.length);
    candidate = stem.replace(HALF_AN_EMOJI, '').trimEnd() + suffix;
  }
  return candidate;
}
