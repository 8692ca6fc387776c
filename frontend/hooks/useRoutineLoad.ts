import {router} from 'expo-router';

import {DOUBLE_TAP_MS} from '@/constants/limits';
import {loadRoutine} from '@/hooks/actions/board';
import {useRepeatGuard} from '@/hooks/useRepeatGuard';
import type {Snapshot} from '@/types/board';

/** Loads a routine from a list, and returns to the Board. */
export function useRoutineLoad() {
  const isRepeat = useRepeatGuard(DOUBLE_TAP_MS);

  return (snapshot: Snapshot, name: string | null) => {
    // A second load would take the adult's own board out of Undo's reach.
    if (isRepeat()) return;
    loadRoutine(snapshot, name);
    router.dismissTo('/');
  };
}
