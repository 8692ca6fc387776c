import path from 'node:path';
import {Platform} from 'react-native';

import {phone, recordWrite} from '@/test/fakes/phone';

export const FileMode = {ReadOnly: 'r', WriteOnly: 'w'};

function uriOf(parts) {
  return parts.map(part => part.uri ?? part).join('/');
}

function requireParent(uri) {
  const parent = new Directory(uri.slice(0, uri.lastIndexOf('/')));
  if (!parent.exists) throw new Error(`No folder for ${uri}`);
}

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get exists() {
    return (
      [Paths.document.uri, Paths.cache.uri].includes(this.uri) ||
      phone.folders.has(this.uri)
    );
  }

  create({intermediates = false, idempotent = false} = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`${this.uri} exists`);
    if (!intermediates) requireParent(this.uri);
    recordWrite(this.uri);
    phone.folders.add(this.uri);
  }

  delete() {
    if (!phone.folders.delete(this.uri)) throw new Error(`No ${this.uri}`);
    for (const uri of phone.files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) phone.files.delete(uri);
    }
  }
}

export const Paths = {
  get document() {
    return new Directory(phone.container, 'documents');
  },
  get cache() {
    return new Directory(phone.container, 'cache');
  },
  extname: path.extname,
};

class FileHandle {
  offset = 0;
  written = [];

  constructor(uri) {
    this.uri = uri;
  }

  readBytes(length) {
    const bytes = phone.files
      .get(this.uri)
      .slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes) {
    recordWrite(this.uri);
    this.written.push(Buffer.from(bytes));
  }

  close() {
    if (this.written.length === 0) return;
    phone.files.set(this.uri, new Uint8Array(Buffer.concat(this.written)));
  }
}

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  static async pickFileAsync() {
    if (!phone.nextFile) return {result: null, canceled: true};
    // iOS hands over a temporary copy, and Android the adult's own file.
    const picked =
      Platform.OS === 'ios'
        ? new File(phone.container, 'tmp', 'picked.zip')
        : new File('content://downloads', 'picked.zip');
    phone.files.set(picked.uri, new Uint8Array(phone.nextFile));
    return {result: picked, canceled: false};
  }

  static async downloadFileAsync(url, file) {
    if (file.exists) throw new Error(`${file.uri} exists`);
    // Android leaves a partial file when a download breaks off.
    file.write(phone.downloads.get(url) ?? 'partial');
    if (!phone.downloads.has(url)) throw new Error(`Cannot download ${url}`);
    return file;
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} exists`);
    this.write('');
  }

  write(content) {
    requireParent(this.uri);
    recordWrite(this.uri);
    phone.files.set(this.uri, new Uint8Array(Buffer.from(content)));
  }

  async bytes() {
    if (!this.exists) throw new Error(`No ${this.uri}`);
    return phone.files.get(this.uri);
  }

  async copy(destination, {overwrite = false} = {}) {
    if (destination.exists && !overwrite)
      throw new Error(`${destination.uri} exists`);
    destination.write(await this.bytes());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!phone.files.delete(this.uri)) throw new Error(`No ${this.uri}`);
  }

  open() {
    if (!this.exists) throw new Error(`No ${this.uri}`);
    return new FileHandle(this.uri);
  }
}
