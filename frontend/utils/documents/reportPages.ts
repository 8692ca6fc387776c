import {html, htmlDocument, INKS, type Markup} from '@/utils/documents/html';
import {CHART_STYLES, reportChart} from '@/utils/documents/reportChart';
import {
  countText,
  datesText,
  headlineFigures,
  percentText,
  type Wording,
} from '@/utils/documents/reportWords';
import {routineTitle, type Share} from '@/utils/history';
import type {Report} from '@/utils/report';

const STYLES = `
  header { padding-bottom: 12px; border-bottom: 2px solid ${INKS.ink}; }
  h1 { font-size: 30px; font-weight: 800; line-height: 1.2; }
  h2 { margin: 22px 0 6px; font-size: 15px; font-weight: 800; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, section { break-inside: avoid; }
  th, td { padding: 5px 0; border-bottom: 1px solid ${INKS.divider}; text-align: left; vertical-align: top; }
  th, small { font-size: 11px; color: ${INKS.soft}; }
  .kind { color: ${INKS.accent}; font-weight: 700; letter-spacing: 1px; text-transform: uppercase; }
  .figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 10px; margin: 16px 0 8px; }
  .figures p, .empty { padding: 10px 12px; border-radius: 10px; background: ${INKS.tint}; }
  .figures strong { display: block; font-size: 22px; font-weight: 800; }
  .empty { margin-top: 16px; padding: 32px; text-align: center; font-size: 15px; }
  .routines col { width: 54%; }
  .routines td:first-child { padding-right: 16px; }
  .percent { display: inline-block; width: 44px; }
  .help td { padding-right: 10px; border: 0; }
  .notes col { width: 32%; }
  .note { white-space: pre-line; }
`;

function shareText(share: Share, {t}: Wording): Markup {
  return html`<b class="percent">${percentText(share)}</b>
    ${share.whole > 0 && countText(share, t)}`;
}

function figures(report: Report, {t}: Wording): Markup {
  const boxes = headlineFigures(report, t).map(
    ({label, count, detail}) =>
      html`<p>
        <b>${label}</b> <strong>${count}</strong> <small>${detail}</small>
      </p>`,
  );
  return html`<div class="figures">${boxes}</div>
    <small>${t('report.method')}</small>`;
}

function helpTable({help}: Report, {t}: Wording): Markup {
  const cells = help.map(
    ({level, share}) =>
      html`<td>
        <p><b>${t(`entry.helpLevels.${level}.label`)}</b></p>
        <p>${countText(share, t)}</p>
        <small>${t(`entry.helpLevels.${level}.hint`)}</small>
      </td>`,
  );
  return html`<section>
    <h2>${t('entry.help')}</h2>
    <table class="help">
      <tr>
        ${cells}
      </tr>
    </table>
  </section>`;
}

function routineTable({routines}: Report, wording: Wording): Markup {
  const {t} = wording;
  const rows = routines.map(
    ({title, completed, independent}) =>
      html`<tr>
        <td>${title || t('report.untitled')}</td>
        <td>${shareText(completed, wording)}</td>
        <td>${shareText(independent, wording)}</td>
      </tr>`,
  );
  return html`<h2>${t('report.byRoutine')}</h2>
    <table class="routines">
      <col />
      <thead>
        <tr>
          <th>${t('report.routine')}</th>
          <th>${t('report.completed')}</th>
          <th>${t('report.independent')}</th>
        </tr>
      </thead>
      ${rows}
    </table>`;
}

function noteTable({noted}: Report, {t, formats}: Wording): Markup {
  const rows = noted.map(entry => {
    const at = new Date(entry.loggedAt);
    const help = entry.help && t(`entry.helpLevels.${entry.help}.label`);
    const result = [t(`entry.outcomes.${entry.outcome}`), help].filter(Boolean);
    return html`<tr>
      <td>
        <p>${formats.shortDay(at)} · ${formats.time(at)}</p>
        <small>${result.join(' · ')}</small>
      </td>
      <td>
        <b>${routineTitle(entry) || t('history.untitled')}</b>
        <p class="note">${entry.note}</p>
      </td>
    </tr>`;
  });
  return html`<h2>${t('report.notes')}</h2>
    <table class="notes">
      <col />
      ${rows}
    </table>`;
}

function sections(report: Report, wording: Wording): (Markup | false)[] {
  if (report.completed.whole === 0) {
    return [html`<p class="empty">${wording.t('report.empty')}</p>`];
  }
  return [
    figures(report, wording),
    reportChart(report.bars, wording),
    routineTable(report, wording),
    report.independent.whole > 0 && helpTable(report, wording),
    report.noted.length > 0 && noteTable(report, wording),
  ];
}

export function reportPages(
  report: Report,
  childName: string,
  wording: Wording,
): string {
  const {language, t, formats} = wording;
  return htmlDocument({
    language,
    title: `${t('menu.report')} · ${childName}`,
    styles: STYLES + CHART_STYLES,
    body: html`<header>
        <p class="kind">${t('menu.report')}</p>
        <h1>${childName}</h1>
        <p>${datesText(report, formats)}</p>
      </header>
      ${sections(report, wording)}`,
  });
}
