import fc from 'fast-check';

import {NO_CROP} from '@/constants/defaults';
import {coverSize, panCrop, zoomCrop} from '@/utils/crop';

const SQUARE = {width: 1000, height: 1000};
const CENTER = {x: 0, y: 0};
const ROUNDING = 1e-9;

const between = (min, max) => fc.double({min, max, noNaN: true});
const edge = fc.integer({min: 1, max: 1600});
const point = fc.record({x: between(-2, 2), y: between(-2, 2)});
const moves = fc.array(
  fc.record({factor: between(0.1, 10), fingers: point, drag: point}),
);

it('never shows a gap, whatever the fingers do', () => {
  fc.assert(
    fc.property(
      fc.record({width: edge, height: edge}),
      moves,
      (photo, gestures) => {
        const {zoom, offsetX, offsetY} = gestures.reduce(
          (crop, {factor, fingers, drag}) =>
            zoomCrop(panCrop(crop, photo, drag), photo, factor, fingers),
          NO_CROP,
        );

        const {width, height} = coverSize(photo);
        expect((width * zoom) / 2 - Math.abs(offsetX)).toBeGreaterThan(
          0.5 - ROUNDING,
        );
        expect((height * zoom) / 2 - Math.abs(offsetY)).toBeGreaterThan(
          0.5 - ROUNDING,
        );
      },
    ),
    {seed: 1},
  );
});

it.each([
  [0.2, 1],
  [9, 4],
])('holds a pinch of %d× at %d×', (factor, zoom) => {
  expect(zoomCrop(NO_CROP, SQUARE, factor, CENTER).zoom).toBe(zoom);
});

it('keeps what is under the fingers in place', () => {
  const fingers = {x: 0.25, y: -0.25};

  const {zoom, offsetX, offsetY} = zoomCrop(NO_CROP, SQUARE, 2, fingers);

  expect({
    x: fingers.x * zoom + offsetX,
    y: fingers.y * zoom + offsetY,
  }).toEqual(fingers);
});

it('lets a wide photo slide sideways without zooming', () => {
  const crop = panCrop(NO_CROP, {width: 2000, height: 1000}, {x: 9, y: 9});

  expect(crop).toEqual({zoom: 1, offsetX: 0.5, offsetY: 0});
});
