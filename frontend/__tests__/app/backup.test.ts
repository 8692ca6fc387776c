import {screen} from '@testing-library/react-native';

import {alert, launch, services, tap} from '@/test/app';
import {CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium} from '@/test/stored';
import {SECOND} from '@/test/time';
import {
  backupFromOldPhone,
  childData,
  chooseBackup,
  givenFullChild,
  makeBackup,
  photoUri,
  replaceWith,
} from '@/test/transfer';
import {unzippedText} from '@/test/zip';

it('gives a clean install the same data and the same photo bytes', async () => {
  givenFullChild();
  const original = childData();
  const backup = await backupFromOldPhone();
  await launch();
  await tap('Skip');

  await replaceWith(backup);

  expect(childData()).toEqual(original);
});

it('names the file after the child and the day, safely', async () => {
  givenChild({name: '../Lucía R.'});
  await launch();

  await makeBackup();

  expect(phone.shared).toMatchObject([
    {name: 'pasito-backup-Lucía-R-2027-01-07.zip', mimeType: 'application/zip'},
  ]);
});

it('holds no other child', async () => {
  givenChild();
  givenFullChild({name: 'Ben'});
  await launch();

  const backup = await makeBackup();

  expect(unzippedText(backup)).not.toMatch(/Ben|child-2|Parque|photos\//);
});

it('holds no PIN and no premium state', async () => {
  givenFullChild({pin: '1234'});
  givenPremium();
  await launch();

  const backup = await makeBackup();

  expect(unzippedText(backup)).not.toMatch(/pin|salt|premium/i);
});

describe('with photos that are slow to read', () => {
  function readSlowly(...path) {
    jest.advanceTimersByTime(SECOND);
    return services.photoFiles.read(...path);
  }

  function launchWith(read) {
    givenFullChild();
    return launch({...services, photoFiles: {...services.photoFiles, read}});
  }

  it('shows how far it has come', async () => {
    const neverEnds = () => new Promise(() => {});
    await launchWith(jest.fn(neverEnds).mockImplementationOnce(readSlowly));

    await makeBackup();

    expect(
      screen.getByRole('progressbar', {name: 'Making the backup'}),
    ).toHaveTextContent('1 of 4');
  });

  it('gives the screen a turn between them', async () => {
    const turns = [];
    await launchWith((...path) => {
      turns.push('photo');
      const bytes = readSlowly(...path);
      setTimeout(() => turns.push('screen'));
      return bytes;
    });

    await makeBackup();

    expect(turns.slice(0, 2)).toEqual(['photo', 'screen']);
  });
});

it('shares nothing when the phone fills up midway', async () => {
  givenFullChild();
  await launch();
  let room = 8;
  phone.failsToWrite = uri => uri.endsWith('.zip') && room-- <= 0;

  await makeBackup();

  expect(alert().message).toMatch('out of space');
  expect(phone.shared).toEqual([]);
});

describe('when a photo’s file is gone', () => {
  beforeEach(async () => {
    givenFullChild();
    phone.files.delete(photoUri(CHILD_ID, 'park.png'));
    await launch();
  });

  it('says that the backup lacks it', async () => {
    await makeBackup();

    expect(alert().message).toMatch('1 photo is no longer on this phone');
  });

  it('says so again before a restore', async () => {
    const backup = await makeBackup();

    await chooseBackup(backup);

    expect(screen.getByText(/1 photo was already lost/)).toBeOnTheScreen();
  });
});
