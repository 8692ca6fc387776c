import {randomUUID} from 'node:crypto';

import {phone} from '@/test/fakes/phone';

// In place of pixels, an image file holds JSON that says what it shows.

export function anImage(details = {}) {
  return {
    shows: 'a toy',
    width: 4000,
    height: 3000,
    format: 'jpeg',
    ...details,
  };
}

export function imageBytes(image) {
  return new Uint8Array(Buffer.from(JSON.stringify(image)));
}

export function imageAt(uri) {
  return JSON.parse(Buffer.from(phone.files.get(uri)).toString());
}

export function temporaryUri(format) {
  return `${phone.container}/cache/${randomUUID()}.${format}`;
}
