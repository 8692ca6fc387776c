import {freeName} from '@/utils/freeName';

function named(...names) {
  return names.map(name => ({name}));
}

it('keeps a name that nobody has', () => {
  expect(freeName('Baño', named('Lunch'), 40)).toBe('Baño');
});

it('counts past namesakes that differ in case, accents or spaces', () => {
  expect(freeName('Baño', named(' BANO', 'baño  (2)'), 40)).toBe('Baño (3)');
});

it('shortens a long name to fit its number, without splitting an emoji', () => {
  expect(freeName('Bath 🛁🛁', named('Bath 🛁🛁'), 10)).toBe('Bath (2)');
});
