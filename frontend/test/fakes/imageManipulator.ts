import {File} from '@/test/fakes/fileSystem';
import {imageAt, imageBytes, temporaryUri} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';

export const SaveFormat = {JPEG: 'jpeg', PNG: 'png'};

function held(object) {
  phone.heldImages += 1;
  return {...object, release: () => (phone.heldImages -= 1)};
}

function rendered({shows, width, height}) {
  return held({
    width,
    height,
    // Only pixels are encoded, so whatever else the source held is gone.
    async saveAsync({format, base64}) {
      const bytes = imageBytes({shows, width, height, format});
      const file = new File(temporaryUri(format));
      file.write(bytes);
      return {
        uri: file.uri,
        width,
        height,
        base64: base64 ? Buffer.from(bytes).toString('base64') : undefined,
      };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = null;
    return held({
      resize: wanted => (size = wanted),
      async renderAsync() {
        const {shows, width, height} = imageAt(uri);
        if (!width) throw new Error('Not an image');
        // Like the real one, it enlarges too.
        const scale = size ? size.width / width || size.height / height : 1;
        return rendered({
          shows,
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        });
      },
    });
  },
};
