import {File, FileMode, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import {deleteIfPresent} from '@/services/deleteIfPresent';
import type {ByteSource} from '@/types/transfer';

export type PickedFile = ByteSource & {close: () => void};

export type FilePicker = {
  /** Null when the adult picks nothing. */
  pick: () => Promise<PickedFile | null>;
};

function openUntilClosed(copy: File): PickedFile {
  const handle = copy.open(FileMode.ReadOnly);
  return {
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      deleteIfPresent(copy);
    },
  };
}

export const phoneFilePicker: FilePicker = {
  async pick() {
    const {result: picked} = await File.pickFileAsync({mimeTypes: ['*/*']});
    if (!picked) return null;

    // One name, so that copies do not pile up when the app is closed midway.
    const copy = new File(Paths.cache, 'picked-file');
    try {
      // iOS hands over a temporary copy. Android hands over the adult's own
      // file, whose handle may not seek, and which garbage collection can close.
      if (Platform.OS === 'ios') await picked.move(copy, {overwrite: true});
      else await picked.copy(copy, {overwrite: true});
      return openUntilClosed(copy);
    } catch (error) {
      deleteIfPresent(copy);
      throw error;
    }
  },
};
