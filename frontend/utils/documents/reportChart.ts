import {type Outcome, OUTCOMES} from '@/types/history';
import {html, INKS, type Markup} from '@/utils/documents/html';
import {percentText, type Wording} from '@/utils/documents/reportWords';
import {barHeights, type Span} from '@/utils/report';

const BAR_HEIGHT_PX = 110;

// Filled against hollow, the two outcomes stay apart in black and white.
export const CHART_STYLES = `
  .legend { float: right; font-size: 11px; font-weight: 400; }
  .legend i { display: inline-block; width: 10px; height: 10px; margin: 0 5px -1px 14px; }
  .completed { background: ${INKS.completed}; border: 1px solid ${INKS.completed}; }
  .needsMoreTime { background: ${INKS['more-time']}22; border: 1px solid ${INKS['more-time']}; }
  .chart { font-size: 11px; }
  .chart col { width: 88px; }
  .chart th { text-align: left; padding: 4px 0; }
  .chart td { text-align: center; padding: 4px 0; }
  .chart .bars td { vertical-align: bottom; padding: 0; border-color: ${INKS.outline}; }
  .bars div { width: 62%; margin: 0 auto; }
  .dates { font-size: 10px; color: ${INKS.soft}; white-space: nowrap; }
`;

function barPart(outcome: Outcome, height: number): Markup | false {
  return (
    height > 0 &&
    html`<div class="${outcome}" style="height: ${height}px"></div>`
  );
}

export function reportChart(bars: Span[], {t, formats}: Wording): Markup {
  const legend = OUTCOMES.map(
    outcome =>
      html`<i class="${outcome}"></i>${t(`entry.outcomes.${outcome}`)}`,
  );
  const columns = barHeights(bars, BAR_HEIGHT_PX).map(
    ({completed, needsMoreTime}, index) =>
      html`<td>
        <b>${bars[index].completed.whole}</b>
        ${barPart('needsMoreTime', needsMoreTime)}
        ${barPart('completed', completed)}
      </td>`,
  );
  const dates = bars.map(({from, to}) =>
    from < to
      ? html`<td>${formats.shortDay(from)}–<br />${formats.shortDay(to)}</td>`
      : html`<td>${formats.shortWeekday(to)}<br />${formats.shortDay(to)}</td>`,
  );
  const shares = (['completed', 'independent'] as const).map(
    name =>
      html`<tr>
        <th>${t(`report.${name}`)}</th>
        ${bars.map(bar => html`<td>${percentText(bar[name])}</td>`)}
      </tr>`,
  );

  return html`<h2>
      ${t('report.overTime')}<span class="legend">${legend}</span>
    </h2>
    <table class="chart">
      <col />
      <tr class="bars">
        <td></td>
        ${columns}
      </tr>
      <tr class="dates">
        <td></td>
        ${dates}
      </tr>
      ${shares}
    </table>`;
}
