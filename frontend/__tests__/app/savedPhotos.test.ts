import {screen} from '@testing-library/react-native';

import {
  alert,
  answerAlert,
  launch,
  openFromMenu,
  press,
  restart,
  screenReaderAction,
  tap,
} from '@/test/app';
import {gesture, panelAction, photoOn} from '@/test/board';
import {aPhoto, aQuickBoard} from '@/test/builders';
import {imageAt} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium} from '@/test/stored';

function tiles() {
  return screen.getAllByRole('button', {name: /^Photo from/});
}

function shownPhotos() {
  return screen
    .getAllByTestId('photo')
    .map(({props}) => imageAt(props.source[0].uri).shows);
}

function swipe(photoId, translationX = -200) {
  return gesture(`swipe-${photoId}`, {translationX});
}

function givenThreePhotos() {
  givenChild({
    photos: ['spare', 'on-board', 'in-routine'].map(id => aPhoto({id})),
    steps: [{photoId: 'on-board'}, {}],
    quickBoards: [
      aQuickBoard({name: 'Bedtime', steps: [{photoId: 'in-routine'}, {}]}),
    ],
  });
}

describe('deleting, on the free tier', () => {
  beforeEach(async () => {
    givenThreePhotos();
    await launch();
    await openFromMenu('Saved Photos');
  });

  it.each([
    ['a swipe', () => swipe('spare')],
    ['a screen reader', () => screenReaderAction(tiles()[0], 'delete')],
    ['taps alone', () => press(tiles()[0]).then(() => tap('Delete photo'))],
  ])('works with %s', async (_title, askToDelete) => {
    await askToDelete();
    await answerAlert('Delete');

    expect(shownPhotos()).toEqual(['on-board', 'in-routine']);
  });

  it('removes the file', async () => {
    await swipe('spare');
    await answerAlert('Delete');

    expect([...phone.files.keys()].join()).not.toContain('spare');
  });

  it('has no cached copies to leave behind', () => {
    const policies = screen
      .getAllByTestId('photo')
      .map(({props}) => props.cachePolicy);

    expect(policies).toEqual(['none', 'none', 'none']);
  });

  it('takes no notice of a short swipe', async () => {
    await swipe('spare', -20);

    expect(alert()).toBeUndefined();
  });

  it.each([
    ['on-board', /on the current board/],
    ['in-routine', /“Bedtime” uses it/],
  ])('names the board that uses %s', async (photoId, reason) => {
    await swipe(photoId);

    expect(alert().message).toMatch(reason);
  });
});

it('needs premium to place a photo, and then places it', async () => {
  givenThreePhotos();
  await launch();
  await panelAction(1, 'Saved');

  await press(tiles()[0]);
  await tap('Subscribe');

  expect(photoOn(1).shows).toBe('spare');
});

it('keeps favorites after a restart', async () => {
  givenThreePhotos();
  givenPremium();
  await launch();
  await openFromMenu('Saved Photos');
  await press(screen.getAllByRole('checkbox', {name: 'Favorite'})[1]);

  await restart();
  await openFromMenu('Saved Photos');
  await tap('Favorites', 'radio');

  expect(shownPhotos()).toEqual(['on-board']);
});

it('mounts only a screenful of 2,000 photos', async () => {
  givenChild({photos: Array.from({length: 2000}, () => aPhoto())});
  await launch();

  await openFromMenu('Saved Photos');

  expect(tiles().length).toBeLessThan(50);
});
