import {set} from 'date-fns/set';
import {subDays} from 'date-fns/subDays';

import {AVATAR_COLORS} from '@/constants/palette';
import {READY_ROUTINES} from '@/constants/readyRoutines';
import {slots} from '@/services/storage/slots';
import type {Board} from '@/types/board';
import {HELP_LEVELS, type LogEntry} from '@/types/history';
import type {Language} from '@/types/language';
import type {Profile} from '@/types/profile';
import type {QuickBoard} from '@/types/routine';
import {createBoard, type NewId} from '@/utils/board';
import {createLogEntry} from '@/utils/logEntry';
import {withNotificationIds} from '@/utils/reminders';
import {loadSnapshot} from '@/utils/snapshot';
import {readyRoutineSteps} from '@/utils/symbolPictures';

type Context = {now: Date; language: Language; newId: NewId};
type StoredValue = [key: string, value: unknown];

const DAYS_OF_HISTORY = 60;

const CHILDREN = [
  {id: 'sample-lucia', name: 'Lucía', color: AVATAR_COLORS.lilac},
  {id: 'sample-sam', name: 'Sam', color: AVATAR_COLORS.mint},
];

const DAILY_ROUTINES = [
  {id: 'morning', hours: 7, days: [1, 2, 3, 4, 5]},
  {id: 'homework', hours: 16, days: [1, 3]},
  {id: 'bedtime', hours: 19, days: [0, 1, 2, 3, 4, 5, 6]},
];

const NOTES = {
  en: [
    'Pointed to the next picture without being asked.',
    'Tired after swimming. A short break helped.',
  ],
  es: [
    'Señaló la siguiente imagen sin que se lo pidieran.',
    'Llegó con sueño de natación. Ayudó un descanso.',
  ],
};

/** Less help and less extra time as the weeks go by. */
function sampleEntry(
  board: Board,
  at: Date,
  daysAgo: number,
  {language, newId}: Context,
): LogEntry {
  const variety = daysAgo + at.getHours();
  const neededTime = variety % (daysAgo > 30 ? 2 : 5) === 0;
  return {
    ...createLogEntry(
      board,
      neededTime ? 'needsMoreTime' : 'completed',
      at,
      newId,
    ),
    help: HELP_LEVELS[Math.floor(daysAgo / 20) + Number(variety % 3 === 0)],
    note: variety % 11 === 0 ? NOTES[language][Number(neededTime)] : '',
  };
}

function sampleRoutines(profileId: string, {now, language, newId}: Context) {
  const createdAt = now.toISOString();

  return DAILY_ROUTINES.map(({id, hours, days}) => {
    const routine = READY_ROUTINES.find(ready => ready.id === id)!;
    const name = routine.name[language];
    const snapshot = {
      layout: 'sideBySide' as const,
      panels: readyRoutineSteps(routine, language),
    };
    const quickBoard: QuickBoard = {
      // Fixed, so that the rules in memory still fit after a second load.
      id: `${profileId}-${id}`,
      profileId,
      name,
      snapshot,
      createdAt,
    };
    const schedule = withNotificationIds({
      id: newId(),
      profileId,
      quickBoardId: quickBoard.id,
      days,
      time: `${String(hours).padStart(2, '0')}:15`,
      enabled: true,
      notificationIds: [],
      savedAt: createdAt,
      handledAt: createdAt,
    });
    const board = loadSnapshot(
      createBoard(profileId, now, newId),
      snapshot,
      name,
      newId,
    );
    return {quickBoard, schedule, board, hours};
  });
}

function sampleChild(profileId: string, context: Context): StoredValue[] {
  const routines = sampleRoutines(profileId, context);

  const loggedDays = Array.from({length: DAYS_OF_HISTORY}, (_, daysAgo) =>
    routines.flatMap(({board, schedule, hours}) => {
      const at = set(subDays(context.now, daysAgo), {
        hours,
        minutes: 30 + (daysAgo % 20),
      });
      const tookPlace = at < context.now && schedule.days.includes(at.getDay());
      return tookPlace ? [sampleEntry(board, at, daysAgo, context)] : [];
    }),
  ).filter(entries => entries.length > 0);

  return [
    [slots.board(profileId).key, routines[0].board],
    [
      slots.quickBoards(profileId).key,
      routines.map(routine => routine.quickBoard),
    ],
    [slots.schedules(profileId).key, routines.map(routine => routine.schedule)],
    ...loggedDays.map((entries): StoredValue => [
      slots.logDay(profileId, entries[0].filedOn).key,
      entries,
    ]),
  ];
}

/** Two made-up children with routines, schedules and two months of history. */
export function sampleFamily(context: Context) {
  const createdAt = context.now.toISOString();
  const profiles = CHILDREN.map((child): Profile => ({
    ...child,
    hasPin: false,
    createdAt,
  }));
  const storedTexts = profiles
    .flatMap(({id}) => sampleChild(id, context))
    .map(([key, value]): [string, string] => [key, JSON.stringify(value)]);
  return {profiles, storedTexts};
}
