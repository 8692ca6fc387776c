import type {Exports} from '@/services/exports';
import type {FilePicker} from '@/services/filePicker';

function download(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export const browserExports: Exports = {
  clear: () => {},
  async shareFile(fileName, mimeType, fill) {
    const parts: BlobPart[] = [];
    await fill(bytes => parts.push(bytes));
    download(fileName, new Blob(parts, {type: mimeType}));
  },

  // A browser makes a PDF only through its own Print, so the page opens in a tab.
  async sharePdf(_fileName, html) {
    open(
      URL.createObjectURL(new Blob([html], {type: 'text/html;charset=utf-8'})),
    );
  },
};

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => {},
    };
  },
};
