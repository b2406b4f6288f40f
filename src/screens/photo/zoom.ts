type Size = {width: number; height: number};

/** The offsets are in points, from the centre of the frame. */
type Zoom = {scale: number; x: number; y: number};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 5;

/** Changes the scale, keeping the same part of the photo under `point` of the frame. */
export function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  point: {x: number; y: number},
  frame: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = point.x - frame.width / 2;
  const focalY = point.y - frame.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * ratio,
    y: focalY + (zoom.y - focalY) * ratio,
  };
}

/** Limits the offsets, so that no edge of the photo can be dragged into the frame. */
export function clampOffsets(
  zoom: Zoom,
  frame: Size,
  aspectRatio: number,
): Zoom {
  'worklet';
  const width = Math.min(frame.width, frame.height * aspectRatio) * zoom.scale;
  const maxX = Math.max(0, (width - frame.width) / 2);
  const maxY = Math.max(0, (width / aspectRatio - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
