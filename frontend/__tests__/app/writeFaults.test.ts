import {screen} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {launch, restart} from '@/test/app';
import {addPhotos, labels, photoOn, pressLog} from '@/test/board';
import {anEntry, aPhoto} from '@/test/builders';
import {anImage} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import {belongingsOf, deleteChild} from '@/test/profiles';
import {givenChild, givenPremium, stored, storedEntries} from '@/test/stored';
import {moveToNewPhone} from '@/test/transfer';

const oldEntry = anEntry();

async function launchWithTwoChildren() {
  const things = {photos: [aPhoto({id: 'old'})], entries: [oldEntry]};
  givenChild({name: 'Ana', steps: [{photoId: 'old'}, {}], ...things});
  givenChild({name: 'Ben', steps: ['Bath', 'Book'], ...things});
  givenPremium();
  await launch();
}

function looksDone() {
  if (screen.queryByText(/^Logged/)) return true;
  return phone.alerts.length === 0 && !screen.queryByText(/isn’t saved yet/);
}

/** Runs the job once for each write that it makes, failing that write. */
async function withEachFault(shouldFail, job, checkAfterRestart) {
  for (let faulty = 1; ; faulty++) {
    await launchWithTwoChildren();
    const before = {Ana: belongingsOf('child-1'), Ben: belongingsOf('child-2')};
    phone.writes = [];
    phone.failsToWrite = () => shouldFail(phone.writes.length, faulty);

    await job();
    const reachedFault = phone.writes.length >= faulty;
    const wasConfirmed = looksDone();
    phone.failsToWrite = () => false;
    await restart();

    checkAfterRestart({wasConfirmed, before});
    if (!reachedFault) return expect(wasConfirmed).toBe(true);
    moveToNewPhone();
  }
}

describe.each([
  ['one write fails', (write, faulty) => write === faulty],
  ['the disk fills', (write, faulty) => write >= faulty],
])('when %s', (_title, shouldFail) => {
  it('an import loses nothing that was confirmed', () =>
    withEachFault(
      shouldFail,
      () => addPhotos(1, anImage({shows: 'new'})),
      ({wasConfirmed}) => {
        expect(photoOn(0).shows).toBe('old');
        if (wasConfirmed || labels()[1] !== 'add a picture')
          expect(photoOn(1).shows).toBe('new');
      },
    ));

  it('Log loses nothing that was confirmed', () =>
    withEachFault(shouldFail, pressLog, ({wasConfirmed}) => {
      expect(storedEntries()[0]).toEqual(oldEntry);
      if (wasConfirmed) expect(storedEntries()).toHaveLength(2);
    }));

  it('a deleted child is either whole or gone', () =>
    withEachFault(
      shouldFail,
      () => deleteChild('Ana'),
      ({wasConfirmed, before}) => {
        const isListed = stored(slots.profiles).some(
          ({name}) => name === 'Ana',
        );
        expect(belongingsOf('child-1')).toEqual(
          isListed && !wasConfirmed ? before.Ana : [],
        );
        expect(belongingsOf('child-2')).toEqual(before.Ben);
        expect(labels()).toHaveLength(2);
      },
    ));
});
