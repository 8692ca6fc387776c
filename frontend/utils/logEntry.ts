import type {Board} from '@/types/board';
import type {LogEntry, Outcome} from '@/types/history';
import type {NewId} from '@/utils/board';
import {dayOf} from '@/utils/days';
import {routineNameOf, takeSnapshot} from '@/utils/snapshot';

export function createLogEntry(
  board: Board,
  outcome: Outcome,
  now: Date,
  newId: NewId,
): LogEntry {
  return {
    id: newId(),
    profileId: board.profileId,
    outcome,
    loggedAt: now.toISOString(),
    filedOn: dayOf(now),
    stepCount: board.panels.length,
    labels: board.panels.map(panel => panel.label),
    snapshot: takeSnapshot(board),
    routineName: routineNameOf(board),
    help: null,
    note: '',
  };
}
