import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {MAX_PHOTOS_PER_CHILD} from '@/constants/limits';
import {
  alert,
  answerAlert,
  launch,
  leaveAppFor,
  quit,
  restart,
  tap,
} from '@/test/app';
import {addPhotos, labels, panelAction, photoOn, shownCrop} from '@/test/board';
import {aPhoto} from '@/test/builders';
import {anImage} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenEmptyBoard} from '@/test/stored';

describe('from the library', () => {
  beforeEach(async () => {
    givenEmptyBoard();
    await launch();
  });

  it.each([
    ['shrinks a wide photo', [4000, 3000], [1600, 1200]],
    ['shrinks a tall photo', [3000, 4000], [1200, 1600]],
    ['never enlarges a small photo', [640, 480], [640, 480]],
  ])('%s', async (_title, [width, height], expected) => {
    await addPhotos(0, anImage({width, height}));

    expect([photoOn(0).width, photoOn(0).height]).toEqual(expected);
  });

  it.each([
    ['heic', 'jpeg'],
    ['png', 'png'],
    ['webp', 'png'],
    ['gif', 'png'],
  ])('stores %s as %s', async (format, storedFormat) => {
    await addPhotos(0, anImage({format}));

    expect(photoOn(0).format).toBe(storedFormat);
  });

  it('keeps no file that says where a photo was taken', async () => {
    await addPhotos(0, anImage({width: 640, height: 480, location: 'home'}));

    expect(Buffer.concat([...phone.files.values()]).toString()).not.toContain(
      'home',
    );
  });

  it('frees every decoded image', async () => {
    await addPhotos(0, anImage(), anImage());

    expect(phone.heldImages).toBe(0);
  });

  it('fills both panels in two taps', async () => {
    await addPhotos(0, anImage({shows: 'A'}), anImage({shows: 'B'}));

    expect([photoOn(0).shows, photoOn(1).shows]).toEqual(['A', 'B']);
    expect(phone.taps).toBe(2);
  });

  it('changes nothing when the picker is cancelled', async () => {
    await addPhotos(0);

    expect(labels()[0]).toBe('add a picture');
  });

  it('names an unreadable image as the cause', async () => {
    await addPhotos(0, anImage({width: null}));

    expect(alert().message).toMatch(/couldn’t be read/);
  });

  it('leaves the panel and the disk as they were when the phone is full', async () => {
    phone.failsToWrite = target => target.startsWith('photos:');

    await addPhotos(0, anImage());
    await answerAlert('Cancel');

    expect(labels()[0]).toBe('add a picture');
    expect(phone.files.size).toBe(0);
  });

  it('retries a failed import without a second pick', async () => {
    phone.failsToWrite = target => target.startsWith('photos:');
    await addPhotos(0, anImage({shows: 'A'}));
    phone.failsToWrite = () => false;

    await answerAlert('Retry');

    expect(photoOn(0).shows).toBe('A');
  });

  it('still shows a photo after the documents folder has moved', async () => {
    await addPhotos(0, anImage({shows: 'A'}));
    quit();
    const move = uri => uri.replace('app-1', 'app-2');
    phone.container = move(phone.container);
    phone.files = new Map(
      [...phone.files].map(([uri, bytes]) => [move(uri), bytes]),
    );

    await launch();

    expect(photoOn(0).shows).toBe('A');
  });

  it('zooms a photo without a pinch', async () => {
    await addPhotos(0, anImage());
    await panelAction(0, 'Adjust photo');

    await tap('Zoom in');
    await tap('Done');

    expect((await shownCrop(0)).scale).toBe(1.25);
  });
});

describe('from the camera', () => {
  beforeEach(async () => {
    givenEmptyBoard();
    phone.nextImages = [anImage({shows: 'shoes'})];
    await launch();
  });

  it('puts the photo on the tapped panel', async () => {
    await panelAction(1, 'Camera');

    expect(photoOn(1).shows).toBe('shoes');
  });

  it('keeps the photo when Android closes the app behind the camera', async () => {
    phone.closesAppBehindPicker = true;
    await panelAction(1, 'Camera');

    await restart();

    expect(photoOn(1).shows).toBe('shoes');
  });

  describe('without permission', () => {
    beforeEach(async () => {
      phone.isCameraAllowed = false;
      await panelAction(0, 'Camera');
    });

    it('leads to the phone’s settings', async () => {
      await tap('Open settings');

      expect(Linking.openSettings).toHaveBeenCalled();
    });

    it('still offers the library', async () => {
      await tap('Choose from library');

      expect(photoOn(0).shows).toBe('shoes');
    });

    it('offers the camera once it has been allowed', async () => {
      phone.isCameraAllowed = true;

      await leaveAppFor(0);

      expect(screen.getByText('Take a photo')).toBeOnTheScreen();
    });
  });
});

it('refuses a photo past the limit', async () => {
  givenChild({
    steps: [{}, {}],
    photos: Array.from({length: MAX_PHOTOS_PER_CHILD}, () => aPhoto()),
  });
  await launch();

  await addPhotos(0, anImage());

  expect(alert().message).toMatch(/up to 5,?000 photos/);
});
