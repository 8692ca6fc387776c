import {subDays} from 'date-fns/subDays';

import {anEntry, newId, SEVEN_STEPS} from '@/test/builders';
import {NOW} from '@/test/time';

export function entryDaysAgo(days, details = {}) {
  return anEntry({at: subDays(NOW, days), ...details});
}

export function copiesOf(entry, count) {
  return Array.from({length: count}, () => ({...entry, id: newId()}));
}

/** Seven-step entries with the longest labels, on each of 90 days. */
export function busyHistory(entriesPerDay) {
  const steps = SEVEN_STEPS.map(label => label.padEnd(40, 'ñ'));
  return Array.from({length: 90}, (_, days) =>
    copiesOf(entryDaysAgo(days, {steps}), entriesPerDay),
  ).flat();
}
