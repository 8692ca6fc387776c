import {File, FileMode} from 'expo-file-system';

export type PickedFile = {
  size: number;
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  close: () => void;
};

export type FilePicker = {
  /** Null when the adult picks nothing. */
  pick: () => Promise<PickedFile | null>;
};

export const phoneFilePicker: FilePicker = {
  async pick() {
    const {result: file} = await File.pickFileAsync({mimeTypes: ['*/*']});
    if (!file) return null;

    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
};
