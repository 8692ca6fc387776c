import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

/** Unzips, lets `change` alter the files by name, and zips them again. */
export function rezip(bytes, change) {
  const files = unzipSync(bytes);
  change(files);
  return zipSync(files);
}

export function renameEntries(bytes, rename) {
  const entries = Object.entries(unzipSync(bytes));
  return zipSync(
    Object.fromEntries(entries.map(([name, file]) => [rename(name), file])),
  );
}

export function manifestOf(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)['pasito.json']));
}

export function withManifest(bytes, changes) {
  const manifest = {...manifestOf(bytes), ...changes};
  return rezip(bytes, files => {
    files['pasito.json'] = strToU8(JSON.stringify(manifest));
  });
}

export function firstPhotoName(files) {
  return Object.keys(files).find(name => name.startsWith('photos/'));
}

/** Every name and every byte in the zip, as text. */
export function unzippedText(bytes) {
  return Object.entries(unzipSync(bytes))
    .map(([name, file]) => `${name}\n${strFromU8(file)}`)
    .join('\n');
}

/** Changes one byte of the zip itself, `offset` bytes after the marker. */
export function withBitFlipped(bytes, marker, offset = 0) {
  const changed = Buffer.from(bytes);
  changed[changed.lastIndexOf(marker) + offset] ^= 1;
  return changed;
}
