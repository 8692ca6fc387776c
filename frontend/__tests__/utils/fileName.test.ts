import {safeFileName} from '@/utils/fileName';

it.each([
  ['Child 1', 'Child-1'],
  ['../Ana/María: "A"?', 'Ana-María-A'],
  ['Luci\u0301a', 'Lucía'],
  ['明子', '明子'],
  ['🦊 ..', 'pasito'],
])('makes %j safe as %j', (text, safe) => {
  expect(safeFileName(text)).toBe(safe);
});
