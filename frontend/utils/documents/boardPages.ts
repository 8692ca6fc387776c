import type {TFunction} from 'i18next';

import type {Board, Panel} from '@/types/board';
import type {Size} from '@/types/geometry';
import type {Language} from '@/types/language';
import {coverSize} from '@/utils/crop';
import {html, htmlDocument, INKS, type Markup} from '@/utils/documents/html';
import {hasPicture} from '@/utils/pictures';

export type InlineImage = Size & {dataUri: string};
export type PrintedPanel = Panel & {image: InlineImage | null};

type PrintedBoard = {layout: Board['layout']; panels: PrintedPanel[]};

// Lengths are CSS pixels. The sheet fits inside the margins of Letter and A4.
const SHEET = {width: 660, height: 860};
const GAP = 12;
const PADDING = 10;
const TAG_HEIGHT = 34;
const CUT_OUT_SIDE = 168;

/** Each height holds the longest label on a card of that width. */
const LABEL = {
  wide: {size: 26, height: 62},
  medium: {size: 24, height: 88},
  narrow: {size: 17, height: 76},
};

/** In a longer column, labels go beside the pictures to keep those large. */
const MAX_STACKED_STEPS = 3;

const STYLES = `
  .sheet { display: grid; width: ${SHEET.width}px; margin: 0 auto; gap: ${GAP}px; }
  .card {
    position: relative; display: flex; flex-direction: column; align-items: center;
    padding: ${PADDING - 2}px; border: 2px solid ${INKS.outline}; border-radius: 18px;
    break-inside: avoid;
  }
  .sideBySide .card { padding-top: ${TAG_HEIGHT + PADDING - 2}px; }
  .beside .card { flex-direction: row; gap: 24px; padding-left: 140px; }
  .tag {
    position: absolute; top: 0; left: 0; padding: 0 14px; border-radius: 16px 0 14px;
    font-size: 18px; line-height: ${TAG_HEIGHT}px;
  }
  .tag, .word { font-weight: 800; letter-spacing: 0.5px; text-transform: uppercase; }
  .first { background: ${INKS.first}; }
  .middle { background: ${INKS.middle}; }
  .then { background: ${INKS.then}; }
  .picture { position: relative; flex: none; width: var(--side); height: var(--side); overflow: hidden; border-radius: 12px; }
  .picture img { position: absolute; }
  .blank { background: ${INKS.placeholder}; }
  .label {
    display: flex; align-items: center; min-height: var(--label-height);
    font-size: var(--label-size); font-weight: 700; line-height: 1.12; text-align: center;
  }
  .beside .label { text-align: left; }
  .hint { break-before: page; padding-bottom: 8px; color: ${INKS.soft}; text-align: center; }
  .cut-outs .card { justify-content: center; border-style: dashed; }
  .words { display: grid; gap: ${GAP}px; }
  .word { min-height: 96px; font-size: 32px; }
`;

type Grid = {
  look: string;
  columns: number;
  side: number;
  label: {size: number; height: number};
};

const CUT_OUT_GRID: Grid = {
  look: 'cut-outs',
  columns: 3,
  side: CUT_OUT_SIDE,
  label: LABEL.narrow,
};

/** The room inside each of `count` cards that share a length. */
function roomInCard(length: number, count: number): number {
  return Math.floor((length - (count - 1) * GAP) / count) - 2 * PADDING;
}

function columnGrid(count: number): Grid {
  const height = roomInCard(SHEET.height, count);
  const label = LABEL.wide;
  return count > MAX_STACKED_STEPS
    ? {look: 'beside', columns: 1, side: height, label}
    : {look: 'stacked', columns: 1, side: height - label.height, label};
}

function sideBySideGrid(count: number): Grid {
  const columns = count === 2 || count === 4 ? 2 : 3;
  const height = roomInCard(SHEET.height, Math.ceil(count / columns));
  const label = columns === 2 ? LABEL.medium : LABEL.narrow;
  const side = Math.min(
    roomInCard(SHEET.width, columns),
    height - TAG_HEIGHT - label.height,
  );
  return {look: 'sideBySide', columns, side, label};
}

function sheet({look, columns, side, label}: Grid, cards: Markup[]): Markup {
  const style = [
    `grid-template-columns: repeat(${columns}, 1fr)`,
    `--side: ${side}px`,
    `--label-size: ${label.size}px`,
    `--label-height: ${label.height}px`,
  ].join('; ');
  return html`<div class="sheet ${look}" style="${style}">${cards}</div>`;
}

function cropStyle({zoom, offsetX, offsetY}: Panel, image: Size): string {
  const cover = coverSize(image);
  const width = cover.width * zoom;
  const height = cover.height * zoom;
  const left = (1 - width) / 2 + offsetX;
  const top = (1 - height) / 2 + offsetY;
  return Object.entries({left, top, width, height})
    .map(([name, length]) => `${name}: ${(100 * length).toFixed(1)}%`)
    .join('; ');
}

function picture(panel: PrintedPanel): Markup {
  const {image} = panel;
  if (!image) return html`<div class="picture blank"></div>`;
  return html`<div class="picture">
    <img alt="" src="${image.dataUri}" style="${cropStyle(panel, image)}" />
  </div>`;
}

function card(panel: PrintedPanel, tag: Markup | false): Markup {
  return html`<div class="card">
    ${tag} ${picture(panel)}
    <p class="label">${panel.label}</p>
  </div>`;
}

function boardSheet({layout, panels}: PrintedBoard, t: TFunction): Markup {
  const gridFor = layout === 'vertical' ? columnGrid : sideBySideGrid;
  const cards = panels.map(panel => {
    const {role, position} = panel;
    const name = role === 'middle' ? position + 1 : t(`board.${role}`);
    return card(panel, html`<p class="tag ${role}">${name}</p>`);
  });
  return sheet(gridFor(panels.length), cards);
}

function cutOutSheet({panels}: PrintedBoard, t: TFunction): Markup {
  const steps = panels
    .filter(panel => hasPicture(panel) || panel.label !== '')
    .map(panel => card(panel, false));
  const words = (['first', 'then'] as const).map(
    role => html`<p class="card word ${role}">${t(`board.${role}`)}</p>`,
  );
  const cards = [...steps, html`<div class="words">${words}</div>`];
  return html`<p class="hint">${t('printout.cutOut')}</p>
    ${sheet(CUT_OUT_GRID, cards)}`;
}

/** One page with the board as it looks, and one with cards to cut out. */
export function boardPages(
  board: PrintedBoard,
  language: Language,
  t: TFunction,
): string {
  return htmlDocument({
    language,
    title: t('printout.title'),
    styles: STYLES,
    body: html`${boardSheet(board, t)} ${cutOutSheet(board, t)}`,
  });
}
