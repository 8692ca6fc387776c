import {useClock} from '@/hooks/useClock';
import {dayOf} from '@/utils/days';

/** Moves on at midnight, also under a screen that was left open. */
export function useToday(): string {
  return useClock(now => dayOf(new Date(now)));
}
