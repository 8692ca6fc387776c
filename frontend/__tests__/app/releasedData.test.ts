import {screen} from '@testing-library/react-native';

import {alert, button, isOn, launch, openFromMenu, tap} from '@/test/app';
import {enterPin, labels, photoOn, shownCrop} from '@/test/board';
import {imageBytes} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import version1 from '@/test/fixtures/stored-v1.json';
import {activeChild, switchTo} from '@/test/profiles';
import {setOwnedProduct} from '@/test/stored';

function toMap(values, encode) {
  return new Map(
    Object.entries(values).map(([key, value]) => [key, encode(value)]),
  );
}

// The fixture is what phones hold. It is never edited or generated again.
describe('data stored at format version 1', () => {
  beforeEach(async () => {
    phone.storage = toMap(version1.storage, JSON.stringify);
    phone.secrets = toMap(version1.secrets, JSON.stringify);
    phone.files = toMap(version1.files, imageBytes);
    setOwnedProduct('yearly');
    await launch();
  });

  it('opens with nothing set aside', () => {
    expect(alert()).toBeUndefined();
  });

  it('keeps the board', () => {
    expect(labels()).toEqual(['Botas de lluvia', 'Park']);
  });

  it('keeps a photo and its crop', async () => {
    expect([photoOn(0).shows, (await shownCrop(0)).scale]).toEqual([
      'boots',
      2,
    ]);
  });

  it('keeps a running timer', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  it('keeps a Quick Board and its schedule', async () => {
    await openFromMenu('Schedules');

    expect(button(/^Going out, .*7:30 AM/)).toBeOnTheScreen();
  });

  it('keeps a log entry and its note', async () => {
    await openFromMenu('History');

    await tap(/^Edit entry: Going out/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'A short break helped.',
    );
  });

  it('keeps the comfort settings', async () => {
    await openFromMenu('Settings');

    expect(isOn('Now and next')).toBe(true);
  });

  it('keeps a second child and their PIN', async () => {
    await switchTo('Child 2');

    await enterPin('1234');

    expect(activeChild()).toBe('Child 2');
  });
});
