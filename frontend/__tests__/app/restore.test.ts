import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {slots} from '@/services/storage/slots';
import {alert, answerAlert, launch, restart, tap} from '@/test/app';
import {panelNames} from '@/test/board';
import {aQuickBoard, aSchedule, CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, stored, storedEntries} from '@/test/stored';
import {
  activeId,
  backupFromOldPhone,
  childData,
  chooseBackup,
  confirmReplace,
  fixture,
  givenFullChild,
  keptOnPhone,
  openBackupScreen,
  replaceWith,
} from '@/test/transfer';
import {defaultProfile} from '@/utils/profiles';

const BACKUP = fixture('backup-v1.zip');

function profileNames() {
  return stored(slots.profiles).map(({name}) => name);
}

async function launchAndChoose() {
  await launch();
  await openBackupScreen();
  await chooseBackup(BACKUP);
}

describe('before anything changes', () => {
  beforeEach(async () => {
    givenFullChild();
    await launchAndChoose();
  });

  it('shows whose file it is and what it holds', () => {
    const counts = screen.getAllByLabelText(/: \d+$/);

    expect(screen.getByText('Backup of Lucía')).toBeOnTheScreen();
    expect(counts.map(({props}) => props['aria-label'])).toEqual([
      'Quick Boards: 1',
      'Schedules: 1',
      'History entries: 2',
      'Photos: 2',
    ]);
  });

  it('names both children in the question', async () => {
    await tap(/^Replace Ana/);

    expect(alert().title).toBe('Replace Ana with the backup of Lucía?');
  });

  it('changes nothing when the adult declines', async () => {
    const before = keptOnPhone();

    await tap(/^Replace Ana/);
    await answerAlert('Cancel');

    expect(keptOnPhone()).toEqual(before);
  });

  it('adds a child only after a purchase on the free tier', async () => {
    await tap(/^Add as a new child/);
    const namesAtPaywall = profileNames();
    await tap('Subscribe');

    expect(namesAtPaywall).toEqual(['Ana']);
    expect(profileNames()).toEqual(['Ana', 'Lucía']);
  });

  it('removes its copies of the file, and never the adult’s own', async () => {
    const adultsOwn = Platform.select({
      ios: [],
      android: ['content://downloads/picked.zip'],
    });

    await tap('Cancel');

    const uris = [...phone.files.keys()];
    expect(uris.filter(uri => uri.includes('picked'))).toEqual(adultsOwn);
  });
});

describe('adding a child', () => {
  it('leaves the active child as they were', async () => {
    givenFullChild();
    givenPremium();
    const before = childData(CHILD_ID);
    await launchAndChoose();

    await tap(/^Add as a new child/);

    expect(screen.getByText('Backup of Lucía restored')).toBeOnTheScreen();
    expect(childData(CHILD_ID)).toEqual(before);
  });

  it('tells them apart from a child of the same name', async () => {
    givenChild({name: 'lucia'});
    givenPremium();
    await launchAndChoose();

    await tap(/^Add as a new child/);

    expect(profileNames()).toEqual(['lucia', 'Lucía (2)']);
  });
});

describe('replacing', () => {
  it('makes no duplicates the second time', async () => {
    givenFullChild();
    await launch();
    const tally = () => [childData(), phone.storage.size, phone.files.size];
    await replaceWith(BACKUP);
    const afterFirst = tally();

    await replaceWith(BACKUP);

    expect(tally()).toEqual(afterFirst);
    expect(profileNames()).toEqual(['Lucía']);
  });

  it('keeps the profile’s PIN', async () => {
    givenChild({pin: '1234'});
    const secret = phone.secrets.get(`pin.${CHILD_ID}`);
    await launch();

    await replaceWith(BACKUP);

    expect(stored(slots.profiles)).toMatchObject([
      {name: 'Lucía', hasPin: true},
    ]);
    expect([...phone.secrets]).toEqual([[`pin.${activeId()}`, secret]]);
  });

  it('keeps the profile’s place as the default', async () => {
    givenChild();
    givenChild({name: 'Ben'});
    await launch();

    await replaceWith(BACKUP);

    expect(defaultProfile(stored(slots.profiles)).name).toBe('Lucía');
  });

  it('swaps the old child’s reminders for the backup’s', async () => {
    givenFullChild();
    givenPremium();
    await launch();

    await replaceWith(BACKUP);

    expect([...phone.notifications.values()]).toMatchObject([
      {trigger: {weekday: 1, hour: 19, minute: 15}},
    ]);
  });

  it('loads no board that was due before the restore', async () => {
    const snack = aQuickBoard({steps: ['Wash', 'Snack']});
    givenChild({
      quickBoards: [snack],
      schedules: [aSchedule({quickBoardId: snack.id, time: '09:30'})],
    });
    const backup = await backupFromOldPhone();
    givenChild({steps: ['Coat', 'Bus']});
    givenPremium();
    await launch();

    await replaceWith(backup);
    await restart();

    expect(panelNames()[0]).toBe('First, Shoes, step 1 of 2');
  });

  it('says which entries are too old, and restores the rest', async () => {
    givenChild();
    await launch();
    jest.setSystemTime(new Date(2027, 3, 5, 12));
    await openBackupScreen();

    await chooseBackup(BACKUP);
    const notice = screen.queryByText(/1 more entry is over 90 days old/);
    await confirmReplace();

    expect(notice).not.toBeNull();
    expect(storedEntries(activeId())).toMatchObject([{filedOn: '2027-01-07'}]);
  });
});
