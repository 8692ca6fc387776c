import type {Crop} from '@/types/board';
import {MAX_ZOOM, MIN_ZOOM} from '@/types/bounds';
import type {Point, Size} from '@/types/geometry';
import {clamp} from '@/utils/clamp';

// Lengths here are fractions of the picture's side, measured from its center.

/** The size at which a photo just covers the square. */
export function coverSize({width, height}: Size): Size {
  'worklet';
  const shortSide = Math.min(width, height);
  return {width: width / shortSide, height: height / shortSide};
}

/** Moves the photo, but never so far that a gap shows. */
export function panCrop(crop: Crop, photo: Size, move: Point): Crop {
  'worklet';
  const cover = coverSize(photo);
  const slackX = (cover.width * crop.zoom - 1) / 2;
  const slackY = (cover.height * crop.zoom - 1) / 2;
  return {
    zoom: crop.zoom,
    offsetX: clamp(crop.offsetX + move.x, -slackX, slackX),
    offsetY: clamp(crop.offsetY + move.y, -slackY, slackY),
  };
}

/** Zooms so that what is under the fingers stays there. */
export function zoomCrop(
  crop: Crop,
  photo: Size,
  factor: number,
  fingers: Point,
): Crop {
  'worklet';
  const zoom = clamp(crop.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const growth = zoom / crop.zoom - 1;
  return panCrop({...crop, zoom}, photo, {
    x: (crop.offsetX - fingers.x) * growth,
    y: (crop.offsetY - fingers.y) * growth,
  });
}

/** Three decimals are finer than a pixel, and keep history small. */
export function roundCrop({zoom, offsetX, offsetY}: Crop): Crop {
  const round = (value: number) => Number(value.toFixed(3));
  return {zoom: round(zoom), offsetX: round(offsetX), offsetY: round(offsetY)};
}

export function cropTransform(crop: Crop, side: number) {
  'worklet';
  return [
    {translateX: crop.offsetX * side},
    {translateY: crop.offsetY * side},
    {scale: crop.zoom},
  ];
}
