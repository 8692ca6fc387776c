import {screen} from '@testing-library/react-native';

import {ownerOfKey, slots} from '@/services/storage/slots';
import {answerAlert, launch, restart} from '@/test/app';
import {enterPin, panelNames} from '@/test/board';
import {CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, givenSettings, stored} from '@/test/stored';
import {
  activeId,
  childData,
  chooseBackup,
  confirmReplace,
  fixture,
  givenFullChild,
  keptOnPhone,
  moveToNewPhone,
  openBackupScreen,
} from '@/test/transfer';

/** Ben is active and about to be replaced. Ana is the default. Both have PINs. */
async function prepareRestore() {
  givenChild({name: 'Ana', pin: '1111'});
  const benId = givenFullChild({name: 'Ben', pin: '2222'});
  givenSettings({activeProfileId: benId});
  givenPremium();
  await launch();
  await openBackupScreen();
  await chooseBackup(fixture('backup-v1.zip'));
  phone.writes = [];
}

/** Each child, whole, and whatever on the phone belongs to none of them. */
function household() {
  const profiles = stored(slots.profiles);
  const {storage, secrets, files} = keptOnPhone();
  const owned = [
    ...Object.keys(storage).filter(ownerOfKey),
    ...Object.keys({...secrets, ...files}),
  ];
  return {
    children: profiles.map(({id, ...profile}) => ({
      ...profile,
      ...childData(id),
      pin: secrets[`pin.${id}`],
    })),
    strays: owned.filter(key => !profiles.some(({id}) => key.includes(id))),
  };
}

it.each([
  ['one write fails', (write, failing) => write === failing],
  ['a write and all later ones fail', (write, failing) => write >= failing],
])('restores all or nothing when %s', async (_how, fails) => {
  await prepareRestore();
  const untouched = household();
  await confirmReplace();
  const restored = household();
  const writeCount = phone.writes.length;
  const outcomes = new Set();

  for (let failing = 1; failing <= writeCount; failing++) {
    moveToNewPhone();
    await prepareRestore();
    phone.failsToWrite = () => fails(phone.writes.length, failing);

    await confirmReplace();
    const wasConfirmed = screen.queryByText(/restored$/) !== null;
    phone.failsToWrite = () => false;
    await restart();

    const asksForAnasPin = screen.queryByText('PIN for Ana') !== null;
    expect(household()).toEqual(wasConfirmed ? restored : untouched);
    expect(asksForAnasPin).toBe(activeId() === CHILD_ID);
    if (asksForAnasPin) await enterPin('1111');
    expect(panelNames()).not.toHaveLength(0);
    outcomes.add(wasConfirmed);
  }

  expect(outcomes).toEqual(new Set([false, true]));
});

it('goes through on Retry once the phone has room', async () => {
  await prepareRestore();
  phone.failsToWrite = key => key === slots.profiles.key;
  await confirmReplace();
  phone.failsToWrite = () => false;

  await answerAlert('Retry');

  expect(household()).toMatchObject({
    children: [{name: 'Ana'}, {name: 'Lucía'}],
    strays: [],
  });
});

it('gives back the room that it took when the phone fills up', async () => {
  await prepareRestore();
  const {files} = keptOnPhone();
  phone.failsToWrite = () => phone.writes.some(key => key.startsWith('log:'));

  await confirmReplace();

  expect(keptOnPhone().files).toEqual(files);
});

it('keeps the earlier child when the restored one cannot be opened', async () => {
  await prepareRestore();
  const untouched = household();
  phone.failsToRead = key =>
    key.startsWith('board:') && phone.writes.includes(slots.profiles.key);

  await confirmReplace();

  expect(household()).toEqual(untouched);
});
