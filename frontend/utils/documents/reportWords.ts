import type {TFunction} from 'i18next';

import type {Language} from '@/types/language';
import type {DateFormats} from '@/utils/dateFormats';
import {roundShare, type Share} from '@/utils/history';
import type {Report} from '@/utils/report';

/** A report's language, which need not be the app's. */
export type Wording = {language: Language; t: TFunction; formats: DateFormats};

export function percentText(share: Share): string {
  return share.whole === 0 ? '–' : `${roundShare(share, 100)}%`;
}

export function countText({part, whole}: Share, t: TFunction): string {
  return whole === 0 ? '–' : t('common.countOf', {done: part, total: whole});
}

export function datesText({from, to}: Report, formats: DateFormats): string {
  return `${formats.fullDate(from)} – ${formats.fullDate(to)}`;
}

export function headlineFigures(report: Report, t: TFunction) {
  return (['completed', 'independent', 'daysLogged'] as const).map(name => ({
    label: t(`report.${name}`),
    count: countText(report[name], t),
    detail:
      report[name].whole === 0
        ? t('entry.helpNotRecorded')
        : t(`report.${name}Detail`, {percent: percentText(report[name])}),
  }));
}
