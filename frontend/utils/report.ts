import {subDays} from 'date-fns/subDays';

import {HELP_LEVELS, type HelpLevel, type LogEntry} from '@/types/history';
import {dateOfDay, dayOf} from '@/utils/days';
import {groupBy} from '@/utils/groupBy';
import {
  completedShare,
  groupByDay,
  oldestFirst,
  routineTitle,
  type Share,
} from '@/utils/history';
import {foldText} from '@/utils/text';

export const REPORT_PERIODS = [7, 30, 90] as const;
export const FREE_REPORT_PERIOD = 7;

export type ReportPeriod = (typeof REPORT_PERIODS)[number];

const DAYS_PER_BAR: Record<ReportPeriod, number> = {7: 1, 30: 3, 90: 7};

type Tally = {completed: Share; independent: Share};

/** What was logged over a run of days. */
export type Span = Tally & {from: Date; to: Date};

export type Report = Span & {
  daysLogged: Share;
  bars: Span[];
  /** The most logged first. */
  routines: (Tally & {title: string})[];
  help: {level: HelpLevel; share: Share}[];
  noted: LogEntry[];
};

/** Out of the entries whose help was recorded. */
function helpShare(entries: LogEntry[], level: HelpLevel): Share {
  return {
    part: entries.filter(({help}) => help === level).length,
    whole: entries.filter(({help}) => help !== null).length,
  };
}

function tally(entries: LogEntry[]): Tally {
  return {
    completed: completedShare(entries),
    independent: helpShare(entries, 'independent'),
  };
}

function tallyRoutines(entries: LogEntry[]): Report['routines'] {
  const groups = groupBy(entries, entry => foldText(routineTitle(entry)));
  return [...groups.values()]
    .sort((a, b) => b.length - a.length)
    .map(group => ({
      title: routineTitle(group[group.length - 1]),
      ...tally(group),
    }));
}

/** Counted from the end, so that only the oldest run can be short. */
function splitIntoRuns(days: string[], length: number): string[][] {
  if (days.length <= length) return [days];
  return [
    ...splitIntoRuns(days.slice(0, -length), length),
    days.slice(-length),
  ];
}

export function buildReport(
  history: LogEntry[],
  today: string,
  period: ReportPeriod,
): Report {
  const byDay = groupByDay(history);
  const entriesOn = (days: string[]) =>
    days.flatMap(day => byDay.get(day) ?? []);
  const spanOf = (days: string[]): Span => ({
    from: dateOfDay(days[0]),
    to: dateOfDay(days[days.length - 1]),
    ...tally(entriesOn(days)),
  });

  const days = Array.from({length: period}, (_, daysAgo) =>
    dayOf(subDays(dateOfDay(today), daysAgo)),
  ).reverse();
  const entries = entriesOn(days);

  return {
    ...spanOf(days),
    daysLogged: {
      part: days.filter(day => byDay.has(day)).length,
      whole: period,
    },
    bars: splitIntoRuns(days, DAYS_PER_BAR[period]).map(spanOf),
    routines: tallyRoutines(entries),
    help: HELP_LEVELS.map(level => ({level, share: helpShare(entries, level)})),
    noted: oldestFirst(entries.filter(({note}) => note !== '')),
  };
}

/** The two parts of each bar, when the tallest bar is `height` high. */
export function barHeights(bars: Span[], height: number) {
  const unit = height / Math.max(1, ...bars.map(bar => bar.completed.whole));
  return bars.map(({completed: {part, whole}}) => ({
    completed: part * unit,
    needsMoreTime: (whole - part) * unit,
  }));
}
