import {stringsIn} from '@/constants/strings/all';

function placeholdersOf(strings) {
  if (typeof strings === 'string')
    return (strings.match(/{{.+?}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, placeholdersOf(value)]),
  );
}

it('gives each Spanish text the placeholders of the English one', () => {
  expect(placeholdersOf(stringsIn('es'))).toEqual(
    placeholdersOf(stringsIn('en')),
  );
});
