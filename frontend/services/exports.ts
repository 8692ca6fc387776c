import {Directory, File, FileMode, Paths} from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import {deleteIfPresent} from '@/services/deleteIfPresent';
import {PAGE_MARGIN_PT} from '@/utils/documents/html';

type Append = (bytes: Uint8Array<ArrayBuffer>) => void;

export type Exports = {
  /** `fill` writes the content piece by piece, so none of it need be held. */
  shareFile: (
    fileName: string,
    mimeType: string,
    fill: (append: Append) => Promise<void>,
  ) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Removes the last file that was shared. */
  clear: () => void;
};

function exportFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function clear(): void {
  deleteIfPresent(exportFolder());
}

/** Each export replaces the last, which another app may read until then. */
function freshExportFile(fileName: string): File {
  clear();
  exportFolder().create();
  return new File(exportFolder(), fileName);
}

export const phoneExports: Exports = {
  clear,
  async shareFile(fileName, mimeType, fill) {
    const file = freshExportFile(fileName);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await fill(bytes => handle.writeBytes(bytes)).finally(() =>
        handle.close(),
      );
    } catch (error) {
      file.delete();
      throw error;
    }
    await Sharing.shareAsync(file.uri, {mimeType});
  },

  async sharePdf(fileName, html) {
    const file = freshExportFile(fileName);
    // iOS takes its margins from here, and Android from the page's CSS.
    const {uri} = await Print.printToFileAsync({
      html,
      margins: {
        top: PAGE_MARGIN_PT,
        right: PAGE_MARGIN_PT,
        bottom: PAGE_MARGIN_PT,
        left: PAGE_MARGIN_PT,
      },
    });
    await new File(uri).move(file);
    await Sharing.shareAsync(file.uri, {mimeType: 'application/pdf'});
  },
};
