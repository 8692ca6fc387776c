export const TRANSFER_VERSION = 1;
export const MANIFEST_NAME = 'pasito.json';

export const MAX_ENTRY_MB = 20;
export const MAX_ENTRY_BYTES = MAX_ENTRY_MB * 1024 * 1024;

/** The fullest backup, with room for the twin that a Mac adds to each entry. */
export const MAX_ZIP_ENTRIES = 12_000;

/** Android stores a larger value, but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;
