import {dayOf} from '@/utils/days';

const FALLBACK = 'pasito';

/** Reduces a name to words joined by hyphens, which any file system takes. */
export function safeFileName(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return words?.join('-') ?? FALLBACK;
}

/** As in `routine-history-Ana-2027-01-07`. */
export function datedFileName(
  kind: string,
  childName: string,
  now: Date,
): string {
  return `${kind}-${safeFileName(childName)}-${dayOf(now)}`;
}
