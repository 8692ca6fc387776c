import {readFileSync} from 'node:fs';
import path from 'node:path';

import {slots} from '@/services/storage/slots';
import {answerAlert, launch, openFromMenu, quit, tap} from '@/test/app';
import {anEntry, aPhoto, aQuickBoard, aSchedule} from '@/test/builders';
import {phone, resetPhone} from '@/test/fakes/phone';
import {
  givenChild,
  setOwnedProduct,
  stored,
  storedEntries,
} from '@/test/stored';
import {routineNameOf} from '@/utils/snapshot';

export function fixture(name) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', name)));
}

/** A child with some of everything that a backup holds. */
export function givenFullChild(details = {}) {
  const photos = [
    aPhoto({id: 'shoes', favorite: true}),
    aPhoto({id: 'park', localPath: 'park.png'}),
  ];
  const steps = [
    {photoId: 'shoes', label: 'Shoes', zoom: 2, offsetX: 0.25},
    {photoId: 'park', label: 'Parque 🛝', timerMinutes: 5},
  ];
  const quickBoard = aQuickBoard({name: 'Going out', steps});
  return givenChild({
    steps,
    photos,
    quickBoards: [quickBoard],
    schedules: [aSchedule({quickBoardId: quickBoard.id, days: [1]})],
    entries: [
      anEntry({steps, at: new Date(2027, 0, 5, 8), note: 'Went well'}),
      anEntry({steps, outcome: 'needsMoreTime', help: 'verbal'}),
    ],
    comfort: {celebration: 'gentle'},
    ...details,
  });
}

export function moveToNewPhone() {
  quit();
  resetPhone();
  setOwnedProduct(null);
}

export async function openBackupScreen() {
  await openFromMenu('Settings');
  await tap('Back up and restore');
}

/** From the Board. Resolves to the bytes that reached the share sheet. */
export async function makeBackup() {
  await openBackupScreen();
  await tap(/Make a backup/);
  return phone.shared.at(-1)?.bytes;
}

/** Backs up the active child, and leaves the test with an empty phone. */
export async function backupFromOldPhone() {
  await launch();
  const bytes = await makeBackup();
  moveToNewPhone();
  return bytes;
}

/** From the backup screen. */
export async function chooseBackup(bytes) {
  phone.nextFile = bytes;
  await tap(/Choose a backup file/);
}

export async function confirmReplace() {
  await tap(/^Replace /);
  await answerAlert('Replace');
}

/** From the Board. */
export async function replaceWith(bytes) {
  await openBackupScreen();
  await chooseBackup(bytes);
  await confirmReplace();
}

export async function launchQuickBoards() {
  await launch();
  await openFromMenu('Quick Boards');
}

export async function quickBoardOption(name, option) {
  await tap(`Options for ${name}`);
  await tap(option);
}

export async function importRoutine(bytes) {
  phone.nextFile = bytes;
  await tap('Import a routine');
}

export function activeId() {
  return stored(slots.settings).activeProfileId;
}

export function photoUri(profileId, localPath) {
  return `${phone.container}/documents/photos/${profileId}/${localPath}`;
}

/** What the app keeps on the phone, for telling that nothing changed. */
export function keptOnPhone() {
  const files = [...phone.files].filter(([uri]) => uri.includes('/documents/'));
  return {
    storage: Object.fromEntries(phone.storage),
    secrets: Object.fromEntries(phone.secrets),
    files: Object.fromEntries(files),
  };
}

const RENEWED_FIELDS = [
  'id',
  'profileId',
  'boardId',
  'localPath',
  'handledAt',
  'notificationIds',
];

/** A child's stored data without ids: each link is replaced by what it leads to. */
export function childData(id = activeId()) {
  const board = stored(slots.board(id));
  const photos = stored(slots.photos(id));
  const quickBoards = stored(slots.quickBoards(id));
  const bytesOf = ({localPath}) =>
    Buffer.from(phone.files.get(photoUri(id, localPath))).toString('base64');

  const data = {
    board,
    quickBoards,
    photos: photos.map(photo => ({...photo, bytes: bytesOf(photo)})),
    schedules: stored(slots.schedules(id)),
    comfort: stored(slots.comfort(id)),
    entries: storedEntries(id),
  };
  return JSON.parse(JSON.stringify(data), (field, value) => {
    const linked = items => items.find(item => item.id === value);
    if (field === 'photoId' && value) return bytesOf(linked(photos));
    if (field === 'quickBoardId') return linked(quickBoards).name;
    if (field === 'routine') return routineNameOf(board);
    return RENEWED_FIELDS.includes(field) ? undefined : value;
  });
}
