import {findDropTarget} from '@/utils/dropTarget';

const SIDE_BY_SIDE = [
  {x: 0, y: 0, width: 160, height: 240},
  {x: 170, y: 0, width: 160, height: 240},
];

it.each([
  ['the card under the finger', {x: 50, y: 0}, 1],
  ['the card under the dragged card', {x: 230, y: -40}, 1],
  ['nothing after a small move', {x: 5, y: 5}, null],
  ['nothing off the board', {x: 170, y: 500}, null],
])('finds %s', (_title, moved, target) => {
  expect(findDropTarget(SIDE_BY_SIDE, 0, moved)).toBe(target);
});
