import fc from 'fast-check';

import {SEVEN_STEPS} from '@/test/builders';
import {BOARD_PADDING, CARD_GAP, planBoard} from '@/utils/boardPlan';

const SMALL_PHONE = {width: 360, height: 516};

function plan(layout, labels, area = SMALL_PHONE) {
  return planBoard({layout, labels, area, fontScale: 1});
}

function heightOf({rowHeights}) {
  return rowHeights.reduce(
    (total, row) => total + row + CARD_GAP,
    2 * BOARD_PADDING - CARD_GAP,
  );
}

it('fills a small phone with two steps in a column', () => {
  expect(heightOf(plan('vertical', ['Shoes', 'Park']))).toBe(
    SMALL_PHONE.height,
  );
});

it('scrolls a long column rather than shrink its pictures', () => {
  expect(plan('vertical', SEVEN_STEPS).pictureSide).toBeGreaterThan(100);
});

it('shows seven steps at once side by side', () => {
  expect(heightOf(plan('sideBySide', SEVEN_STEPS))).toBeLessThanOrEqual(
    SMALL_PHONE.height,
  );
});

it('puts seven steps in one row on a phone in landscape', () => {
  expect(
    plan('sideBySide', SEVEN_STEPS, {width: 640, height: 186}).columns,
  ).toBe(7);
});

it('puts three steps in one row on a wide tablet', () => {
  expect(
    plan('sideBySide', ['A', 'B', 'C'], {width: 1180, height: 696}).columns,
  ).toBe(3);
});

it('keeps every card on screen, around a picture that can be seen', () => {
  const request = fc.record({
    layout: fc.constantFrom('vertical', 'sideBySide'),
    labels: fc.array(fc.string({maxLength: 40}), {minLength: 1, maxLength: 7}),
    area: fc.record({
      width: fc.integer({min: 320, max: 1400}),
      height: fc.integer({min: 150, max: 1400}),
    }),
    fontScale: fc.double({min: 0.8, max: 2, noNaN: true}),
  });

  fc.assert(
    fc.property(request, wanted => {
      const {columns, cardWidth, pictureSide} = planBoard(wanted);

      const width =
        columns * (cardWidth + CARD_GAP) - CARD_GAP + 2 * BOARD_PADDING;
      expect(width).toBeLessThanOrEqual(wanted.area.width);
      expect(pictureSide).toBeGreaterThanOrEqual(48);
      expect(pictureSide).toBeLessThan(cardWidth);
    }),
    {seed: 1},
  );
});
