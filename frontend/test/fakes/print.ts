import {File} from '@/test/fakes/fileSystem';
import {temporaryUri} from '@/test/fakes/images';

/** The "PDF" holds the HTML that it was made from. */
export async function printToFileAsync({html}) {
  const file = new File(temporaryUri('pdf'));
  file.write(html);
  return {uri: file.uri};
}
