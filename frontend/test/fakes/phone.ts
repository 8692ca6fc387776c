function freshPhone() {
  return {
    storage: new Map(),
    /** What iOS failed to store, and still reads back until the app closes. */
    failedValues: new Map(),
    /** Every key that was read, in order. */
    reads: [],
    /** Gets the key. */
    failsToRead: () => false,

    /** Bytes by URI. */
    files: new Map(),
    folders: new Set(),
    container: 'file:///app-1',

    secrets: new Map(),
    areSecretsUnreadable: false,

    /** The key or URI of every write to storage, files and secrets, in order. */
    writes: [],
    /** Gets the key or URI. */
    failsToWrite: () => false,

    isCameraAllowed: true,
    /** What the adult picks or photographs next. Empty means Cancel. */
    nextImages: [],
    /** Android closes the app behind the picker, and keeps the result. */
    closesAppBehindPicker: false,
    pendingImages: null,
    /** Native images and contexts that have not been released. */
    heldImages: 0,
    /** The bytes of the file that the adult picks next. Null means Cancel. */
    nextFile: null,

    allowsNotifications: true,
    wasAskedAboutNotifications: false,
    notificationChannels: new Set(),
    /** Pending requests by identifier. */
    notifications: new Map(),
    notificationHandler: null,

    /** What reached the share sheet: name, mimeType, bytes and text. */
    shared: [],
    /** Alerts that are still open. */
    alerts: [],
    spoken: [],
    taps: 0,
    commits: 0,
    chimes: 0,
    awakeHolds: 0,
    isOnline: true,
    /** The bytes that each address on the internet serves. */
    downloads: new Map(),
    reducesMotion: false,
    languageCodes: ['en'],
    uses24hourClock: false,
    timeZone: 'America/New_York',
    /** 1 is Sunday. */
    firstWeekday: 1,
  };
}

/** All that outlives the app's process. Tests arrange it, and assert on it. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export function recordWrite(target) {
  phone.writes.push(target);
  if (phone.failsToWrite(target))
    throw new Error(`No space left for ${target}`);
}
