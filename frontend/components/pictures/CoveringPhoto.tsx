import PhotoImage from '@/components/pictures/PhotoImage';
import type {ShownPhoto} from '@/hooks/usePhoto';
import {coverSize} from '@/utils/crop';

type Props = {photo: ShownPhoto; side: number};

const THUMBNAIL_SIDE = 100;

/** The whole photo, at the size that just covers a square. */
export default function CoveringPhoto({photo, side}: Props) {
  const cover = coverSize(photo);

  return (
    <PhotoImage
      uri={photo.uri}
      width={cover.width * side}
      height={cover.height * side}
      isZoomable={side > THUMBNAIL_SIDE}
    />
  );
}
