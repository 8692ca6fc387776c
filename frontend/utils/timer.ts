import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';

import type {Timer} from '@/types/timer';
import {clamp} from '@/utils/clamp';

export function createTimer(
  panelId: string,
  minutes: number,
  now: number,
): Timer {
  const totalMs = minutesToMilliseconds(minutes);
  return {panelId, totalMs, endsAt: now + totalMs, pausedAt: null};
}

export function remainingMs(timer: Timer, now: number): number {
  return clamp(timer.endsAt - (timer.pausedAt ?? now), 0, timer.totalMs);
}

export function togglePause(timer: Timer, now: number): Timer {
  return timer.pausedAt === null
    ? {...timer, pausedAt: now}
    : {...timer, pausedAt: null, endsAt: now + remainingMs(timer, now)};
}

export function formatCountdown(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
