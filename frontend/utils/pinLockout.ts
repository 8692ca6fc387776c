import {MAX_WRONG_PINS, PIN_BLOCK_MS} from '@/constants/limits';
import type {PinAttempts} from '@/types/profile';

export function recordWrongPin(
  attempts: PinAttempts,
  now: number,
): PinAttempts {
  const wrongCount = attempts.wrongCount + 1;
  return wrongCount < MAX_WRONG_PINS
    ? {...attempts, wrongCount}
    : {wrongCount: 0, blockedUntil: now + PIN_BLOCK_MS};
}

export function blockedSeconds(
  {blockedUntil}: PinAttempts,
  now: number,
): number {
  // An end further off than a whole block means that the clock was set back.
  if (blockedUntil === null || blockedUntil > now + PIN_BLOCK_MS) return 0;
  return Math.max(0, Math.ceil((blockedUntil - now) / 1000));
}
