import {lightFormat} from 'date-fns/lightFormat';
import Papa from 'papaparse';

import type {LogEntry} from '@/types/history';
import {dayOf} from '@/utils/days';
import {oldestFirst} from '@/utils/history';

const COLUMNS = ['date', 'time', 'profile', 'outcome', 'steps', 'labels'];

// Papa's own pattern misses the full-width signs, and text with a line break.
const FORMULA_START = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function historyCsv(entries: LogEntry[], childName: string): string {
  const rows = oldestFirst(entries).map(entry => [
    dayOf(entry.loggedAt),
    lightFormat(entry.loggedAt, 'HH:mm'),
    childName,
    entry.outcome,
    entry.stepCount,
    entry.labels.join(' > '),
  ]);
  const body = Papa.unparse(rows, {
    quotes: COLUMNS.map(column => column === 'labels'),
    escapeFormulae: FORMULA_START,
  });
  // Without the mark, Excel garbles accents.
  return `${Papa.BYTE_ORDER_MARK}${COLUMNS.join(',')}\r\n${body}`;
}
