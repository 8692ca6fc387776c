import {screen} from '@testing-library/react-native';

import {
  MAX_PHOTOS_PER_CHILD,
  MAX_QUICK_BOARDS_PER_CHILD,
} from '@/constants/limits';
import {slots} from '@/services/storage/slots';
import {alert, answerAlert, button, tap} from '@/test/app';
import {enterPin, photoOn} from '@/test/board';
import {aPhoto, aQuickBoard, CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, stored} from '@/test/stored';
import {
  childData,
  fixture,
  givenFullChild,
  importRoutine,
  keptOnPhone,
  launchQuickBoards,
  moveToNewPhone,
  photoUri,
  quickBoardOption,
} from '@/test/transfer';
import {manifestOf, unzippedText} from '@/test/zip';

const ROUTINE = fixture('routine-v1.zip');

async function launchWithPremium() {
  givenPremium();
  await launchQuickBoards();
}

function newestSnapshot(profileId) {
  return childData(profileId).quickBoards[0].snapshot;
}

describe('copying to another child', () => {
  async function copyToBen(details = {}) {
    givenFullChild();
    const benId = givenChild({name: 'Ben', ...details});
    await launchWithPremium();
    await quickBoardOption('Going out', 'Copy to another child');
    await tap('Ben');
    return benId;
  }

  it('gives them the routine with photos of their own', async () => {
    const benId = await copyToBen();

    expect(newestSnapshot(benId)).toEqual(newestSnapshot(CHILD_ID));
    expect(stored(slots.photos(benId)).map(({id}) => id)).not.toContain(
      'shoes',
    );
  });

  it('copies nothing on a wrong PIN', async () => {
    const benId = await copyToBen({pin: '1234'});

    await enterPin('9999');

    expect(stored(slots.quickBoards(benId))).toEqual([]);
  });

  it('copies on their PIN', async () => {
    await copyToBen({pin: '1234'});

    await enterPin('1234');

    expect(screen.getByText('“Going out” copied to Ben')).toBeOnTheScreen();
  });

  it('keeps their routine of the same name', async () => {
    const namesake = aQuickBoard({name: 'GOING OUT', profileId: 'child-2'});

    const benId = await copyToBen({quickBoards: [namesake]});

    expect(stored(slots.quickBoards(benId))).toMatchObject([
      {name: 'Going out (2)'},
      namesake,
    ]);
  });

  it.each([
    ['photos', MAX_PHOTOS_PER_CHILD, aPhoto],
    ['quickBoards', MAX_QUICK_BOARDS_PER_CHILD, aQuickBoard],
  ])(
    'refuses when they have no room for more %s',
    async (list, length, build) => {
      await copyToBen({[list]: Array.from({length}, () => build())});

      expect(alert().message).toMatch(`A child can have up to ${length}`);
    },
  );

  it('points to Profiles when there is no other child', async () => {
    givenFullChild();
    await launchWithPremium();

    await quickBoardOption('Going out', 'Copy to another child');
    await tap('Open Profiles');

    expect(button('Add a child')).toBeOnTheScreen();
  });
});

describe('sending as a file', () => {
  async function send() {
    await launchWithPremium();
    await quickBoardOption('Going out', 'Send as a file');
    return phone.shared[0];
  }

  it('gives another phone the same routine and photos', async () => {
    givenFullChild();
    const original = newestSnapshot(CHILD_ID);
    const {bytes} = await send();
    moveToNewPhone();
    givenChild({name: 'Ben'});
    await launchWithPremium();

    await importRoutine(bytes);
    await tap('Load Going out');

    expect(newestSnapshot(CHILD_ID)).toEqual(original);
    expect(photoOn(0).shows).toBe('shoes');
  });

  it('holds no history, name or PIN', async () => {
    givenFullChild({name: 'Ximena', pin: '1234'});

    const {name, bytes} = await send();

    expect(name).toBe('pasito-routine-Going-out.zip');
    expect(unzippedText(bytes)).not.toMatch(/Ximena|child-1|Went well|pin/i);
  });

  it('holds none of the child’s other photos', async () => {
    givenFullChild({
      quickBoards: [aQuickBoard({steps: [{photoId: 'park'}, 'Snack']})],
    });

    const {bytes} = await send();

    expect(manifestOf(bytes).photos).toMatchObject([{id: 'park'}]);
  });

  it('refuses a routine whose photo file is gone', async () => {
    givenFullChild();
    phone.files.delete(photoUri(CHILD_ID, 'park.png'));

    await send();

    expect(alert().message).toMatch('no longer on this phone');
    expect(phone.shared).toEqual([]);
  });
});

describe('importing', () => {
  beforeEach(async () => {
    givenFullChild();
    await launchWithPremium();
  });

  it('keeps both when a file is imported twice', async () => {
    await importRoutine(ROUTINE);

    await importRoutine(ROUTINE);

    expect(button('Load Baño')).toBeOnTheScreen();
    expect(button('Load Baño (2)')).toBeOnTheScreen();
  });

  it('says where a backup is opened', async () => {
    await importRoutine(fixture('backup-v1.zip'));

    expect(alert().message).toMatch('a backup, not a routine');
  });

  it('says nothing when the adult picks no file', async () => {
    await importRoutine(null);

    expect(phone.alerts).toEqual([]);
  });

  it.each(['picked-file', '.png', 'photos:', 'quickBoards:'])(
    'changes nothing when the write of %s fails',
    async target => {
      const before = keptOnPhone();
      phone.failsToWrite = written => written.includes(target);

      await importRoutine(ROUTINE);
      await answerAlert('Cancel');

      expect(keptOnPhone()).toEqual(before);
    },
  );
});
