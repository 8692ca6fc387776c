import {createHash} from 'node:crypto';

import {DEFAULT_COMFORT, DEFAULT_SETTINGS} from '@/constants/defaults';
import {AVATAR_COLORS} from '@/constants/palette';
import {useSwitches} from '@/dev/switches';
import {slots} from '@/services/storage/slots';
import {aBoard, CHILD_ID} from '@/test/builders';
import {anImage, imageBytes} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';

export function stored({key}) {
  return JSON.parse(phone.storage.get(key) ?? 'null');
}

function store({key}, value) {
  phone.storage.set(key, JSON.stringify(value));
}

export function storedEntries(profileId = CHILD_ID) {
  return [...phone.storage.keys()]
    .filter(key => key.startsWith(`log:${profileId}:`))
    .sort()
    .flatMap(key => stored({key}));
}

export function givenSettings(changes) {
  store(slots.settings, {
    ...DEFAULT_SETTINGS,
    ...stored(slots.settings),
    ...changes,
  });
}

/** What the store says from now on. The app hears of it when it next asks. */
export function setOwnedProduct(ownedProduct) {
  useSwitches.setState({ownedProduct});
}

export function givenPremium() {
  setOwnedProduct('yearly');
  givenSettings({isPremium: true});
}

function storePin(profileId, pin) {
  const pinHash = createHash('sha256').update(`salt${pin}`).digest('hex');
  phone.secrets.set(
    `pin.${profileId}`,
    JSON.stringify({pinSalt: 'salt', pinHash}),
  );
}

function storePhotoFiles(profileId, photos) {
  const folder = `${phone.container}/documents/photos/${profileId}`;
  for (const {id, localPath, width, height} of photos) {
    phone.folders.add(folder);
    phone.files.set(
      `${folder}/${localPath}`,
      imageBytes(anImage({shows: id, width, height})),
    );
  }
}

function storeEntries(profileId, entries) {
  for (const day of new Set(entries.map(entry => entry.filedOn))) {
    store(
      slots.logDay(profileId, day),
      entries.filter(entry => entry.filedOn === day),
    );
  }
}

/**
 * Puts a child on the phone, past the tutorial, and returns their id. The first
 * is `CHILD_ID`, the active and the oldest one; the second is `child-2`.
 */
export function givenChild({
  name = 'Ana',
  pin = null,
  steps,
  layout = 'vertical',
  photos = [],
  quickBoards = [],
  schedules = [],
  entries = [],
  comfort = {},
} = {}) {
  const others = stored(slots.profiles) ?? [];
  const id = `child-${others.length + 1}`;
  const createdAt = new Date(2026, 0, 1 + others.length).toISOString();
  const owned = items => items.map(item => ({...item, profileId: id}));

  store(slots.profiles, [
    ...others,
    {id, name, color: AVATAR_COLORS.honey, hasPin: pin !== null, createdAt},
  ]);
  store(slots.board(id), aBoard({profileId: id, steps, layout}));
  store(slots.photos(id), photos);
  store(slots.quickBoards(id), owned(quickBoards));
  store(slots.schedules(id), owned(schedules));
  store(slots.comfort(id), {...DEFAULT_COMFORT, ...comfort});
  storeEntries(id, owned(entries));
  storePhotoFiles(id, photos);
  if (pin !== null) storePin(id, pin);
  if (id === CHILD_ID)
    givenSettings({
      activeProfileId: id,
      tutorialDone: true,
      lockExplained: true,
    });
  return id;
}

export function givenEmptyBoard() {
  givenChild({steps: [{}, {}]});
}
