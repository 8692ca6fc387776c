import {Image} from 'expo-image';

import type {ShownPhoto} from '@/hooks/usePhoto';
import {coverSize} from '@/utils/crop';

type Props = {photo: ShownPhoto; side: number};

const THUMBNAIL_SIDE = 100;

/** The whole photo, at the size that just covers a square. */
export default function CoveringPhoto({photo, side}: Props) {
  const cover = coverSize(photo);

  return (
    <Image
      testID="photo"
      source={{uri: photo.uri}}
      // A large picture keeps every pixel, to stay sharp when zoomed.
      allowDownscaling={side <= THUMBNAIL_SIDE}
      style={{
        width: cover.width * side,
        height: cover.height * side,
      }}
    />
  );
}
