import type {Layout} from '@/types/board';
import type {Size} from '@/types/geometry';

export const BOARD_PADDING = 12;
export const CARD_GAP = 8;
export const LABEL_PADDING = 4;
export const LABEL_LINE_HEIGHT = 1.25;

const PICTURE_MARGIN = 10;
const TAG = {width: 108, height: 38};
const MIN_LABEL_HEIGHT = 48;
const MIN_CARD_WIDTH = 80;
const MAX_CARD_WIDTH = 680;
const MIN_PICTURE_SIDE = {vertical: 102, sideBySide: 52};
const MAX_SIDE_BY_SIDE_STRETCH = 24;
// Of the font size, for bold text. A label that needs more makes its card grow.
const LETTER_WIDTH = 0.56;

export type BoardPlan = {
  columns: number;
  cardWidth: number;
  boardWidth: number;
  rowHeights: number[];
  pictureSide: number;
  /** Room above the picture, for the tag when it does not fit beside it. */
  headroom: number;
  labelSize: number;
};

type Request = {
  layout: Layout;
  labels: string[];
  area: Size;
  fontScale: number;
};

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function labelSizeFor(cardWidth: number): number {
  if (cardWidth >= 240) return 24;
  if (cardWidth >= 150) return 18;
  return cardWidth >= 100 ? 15 : 12;
}

function countLines(label: string, lettersPerLine: number): number {
  let lines = 0;
  let room = 0;
  for (const {length} of label.split(' ')) {
    if (length + 1 <= room) {
      room -= length + 1;
    } else {
      const needed = Math.max(1, Math.ceil(length / lettersPerLine));
      lines += needed;
      room = needed * lettersPerLine - length;
    }
  }
  return lines;
}

function labelHeight(
  label: string,
  cardWidth: number,
  fontSize: number,
): number {
  const lettersPerLine = Math.floor(
    (cardWidth - 2 * LABEL_PADDING) / (fontSize * LETTER_WIDTH),
  );
  const text =
    countLines(label, Math.max(1, lettersPerLine)) *
    fontSize *
    LABEL_LINE_HEIGHT;
  return Math.max(MIN_LABEL_HEIGHT, Math.ceil(text) + 2 * LABEL_PADDING);
}

function planGrid(
  {layout, labels, area, fontScale}: Request,
  columns: number,
  tagPlace: 'above' | 'beside',
): BoardPlan {
  const rows = Math.ceil(labels.length / columns);
  const width = area.width - 2 * BOARD_PADDING - (columns - 1) * CARD_GAP;
  const height = area.height - 2 * BOARD_PADDING - (rows - 1) * CARD_GAP;
  const cardWidth = Math.min(MAX_CARD_WIDTH, Math.floor(width / columns));
  const labelSize = labelSizeFor(cardWidth / fontScale);
  const headroom = tagPlace === 'above' ? TAG.height : PICTURE_MARGIN;
  const margin = tagPlace === 'above' ? PICTURE_MARGIN : TAG.width;

  const labelHeights = labels.map(label =>
    labelHeight(label, cardWidth, labelSize * fontScale),
  );
  const aroundPictures = Array.from(
    {length: rows},
    (_, row) =>
      headroom +
      Math.max(...labelHeights.slice(row * columns, (row + 1) * columns)),
  );

  const heightPerPicture = Math.floor((height - sum(aroundPictures)) / rows);
  const pictureSide = Math.min(
    cardWidth - 2 * margin,
    Math.max(heightPerPicture, MIN_PICTURE_SIDE[layout]),
  );
  const spare = Math.max(0, heightPerPicture - pictureSide);
  const stretch =
    layout === 'vertical' ? spare : Math.min(spare, MAX_SIDE_BY_SIDE_STRETCH);

  return {
    columns,
    cardWidth,
    // One point to spare, so that rounding to pixels never wraps a card.
    boardWidth:
      columns * (cardWidth + CARD_GAP) - CARD_GAP + 2 * BOARD_PADDING + 1,
    rowHeights: aroundPictures.map(around => around + pictureSide + stretch),
    pictureSide,
    headroom: headroom + stretch / 2,
    labelSize,
  };
}

function columnChoices({layout, labels, area, fontScale}: Request): number[] {
  if (layout === 'vertical' || labels.length === 1) return [1];
  const fitting =
    (area.width - 2 * BOARD_PADDING + CARD_GAP) /
    (MIN_CARD_WIDTH * Math.max(1, fontScale) + CARD_GAP);
  const most = Math.max(2, Math.min(labels.length, Math.floor(fitting)));
  return Array.from({length: most - 1}, (_, index) => index + 2);
}

/** How far the board scrolls to bring a card's row to the top. */
export function rowOffset(
  {columns, rowHeights}: BoardPlan,
  index: number,
): number {
  const row = Math.floor(index / columns);
  return sum(rowHeights.slice(0, row)) + row * CARD_GAP;
}

function overflow(plan: BoardPlan, {height}: Size): number {
  const rows = plan.rowHeights;
  return Math.max(
    0,
    sum(rows) + (rows.length - 1) * CARD_GAP + 2 * BOARD_PADDING - height,
  );
}

/** Of the grids that scroll least, the one with the largest pictures. */
export function planBoard(request: Request): BoardPlan {
  const plans = columnChoices(request).flatMap(columns => [
    planGrid(request, columns, 'above'),
    planGrid(request, columns, 'beside'),
  ]);
  return plans
    .filter(plan => plan.pictureSide >= MIN_PICTURE_SIDE[request.layout])
    .sort(
      (a, b) =>
        overflow(a, request.area) - overflow(b, request.area) ||
        b.pictureSide - a.pictureSide,
    )[0];
}
