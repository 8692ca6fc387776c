import path from 'node:path';

import {File} from '@/test/fakes/fileSystem';
import {phone} from '@/test/fakes/phone';

export async function shareAsync(uri, {mimeType}) {
  const bytes = await new File(uri).bytes();
  phone.shared.push({
    name: path.basename(uri),
    mimeType,
    bytes,
    get text() {
      return Buffer.from(bytes).toString();
    },
  });
}
