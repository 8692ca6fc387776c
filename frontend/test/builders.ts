import {randomUUID} from 'node:crypto';

import {EMPTY_STEP} from '@/constants/defaults';
import {NOW} from '@/test/time';
import {createBoard, withSteps} from '@/utils/board';
import {createLogEntry} from '@/utils/logEntry';
import {takeSnapshot} from '@/utils/snapshot';

/** The id of the child whom a test is about, unless it names another. */
export const CHILD_ID = 'child-1';

export const newId = randomUUID;

/** A plain text stands for a symbol under that label. */
function aStep(step) {
  const details =
    typeof step === 'string' ? {symbolId: 'toys', label: step} : step;
  return {...EMPTY_STEP, ...details};
}

export function aBoard({
  steps = ['Shoes', 'Park'],
  profileId = CHILD_ID,
  ...details
} = {}) {
  const empty = createBoard(profileId, NOW, newId);
  return {...withSteps(empty, steps.map(aStep), newId), ...details};
}

export function aPhoto({id = newId(), ...details} = {}) {
  return {
    id,
    localPath: `${id}.jpg`,
    width: 1600,
    height: 1200,
    source: 'library',
    remoteId: null,
    credit: null,
    favorite: false,
    createdAt: NOW.toISOString(),
    ...details,
  };
}

export function aQuickBoard({steps, ...details} = {}) {
  return {
    id: newId(),
    profileId: CHILD_ID,
    name: 'Going out',
    snapshot: takeSnapshot(aBoard({steps})),
    createdAt: NOW.toISOString(),
    ...details,
  };
}

export function aSchedule(details = {}) {
  return {
    id: newId(),
    profileId: CHILD_ID,
    quickBoardId: newId(),
    days: [0, 1, 2, 3, 4, 5, 6],
    time: '07:30',
    enabled: true,
    notificationIds: [],
    savedAt: new Date(2026, 0, 1).toISOString(),
    handledAt: null,
    ...details,
  };
}

export function anEntry({
  at = NOW,
  outcome = 'completed',
  steps,
  ...details
} = {}) {
  return {...createLogEntry(aBoard({steps}), outcome, at, newId), ...details};
}

export const SEVEN_STEPS = [
  'Wake',
  'Toilet',
  'Wash',
  'Dress',
  'Eat',
  'Brush',
  'Play',
];
