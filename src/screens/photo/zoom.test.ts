import {clampOffsets, NO_ZOOM, scaleAroundPoint} from './zoom';

const FRAME = {width: 400, height: 800};
const CENTER = {x: 200, y: 400};

it.each([
  [0.5, 1],
  [3, 3],
  [9, 5],
])('limits a requested scale of %d to %d', (requestedScale, expectedScale) => {
  const zoom = scaleAroundPoint(NO_ZOOM, requestedScale, CENTER, FRAME);

  expect(zoom.scale).toBe(expectedScale);
});

it('keeps the focal point fixed while scaling', () => {
  const zoom = scaleAroundPoint(NO_ZOOM, 2, {x: 300, y: 350}, FRAME);

  expect(zoom).toEqual({scale: 2, x: -100, y: 50});
});

it('stops a drag at the edges of the photo', () => {
  const zoom = clampOffsets({scale: 3, x: 999, y: -999}, FRAME, 1);

  expect(zoom).toEqual({scale: 3, x: 400, y: -200});
});

it('centers a photo that fits the frame', () => {
  expect(clampOffsets({scale: 1, x: 50, y: 50}, FRAME, 1)).toEqual(NO_ZOOM);
});
