import type { Box, PhotoPlacement } from '@/types/api.generated';

/** Used until the server has measured a photo whose size the picker did not report. */
const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_BOX_FRACTION = 0.08;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export const WHOLE_PHOTO_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getAspectRatio({ width, height }: Size): number {
  return width > 0 && height > 0 ? width / height : DEFAULT_ASPECT_RATIO;
}

export function fitInside(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Shows as much of `box` as possible, centred, while the photo still covers the canvas. */
export function placeAroundBox(photo: Size, box: Box, canvasAspectRatio: number): PhotoPlacement {
  const heightPerWidth = canvasAspectRatio / getAspectRatio(photo);
  const widthThatFitsBox = Math.min(1 / box.width, 1 / (box.height * heightPerWidth));
  const width = Math.max(widthThatFitsBox, 1, 1 / heightPerWidth);
  return {
    centerX: getCenter(box.x + box.width / 2, width),
    centerY: getCenter(box.y + box.height / 2, width * heightPerWidth),
    width,
    rotationDeg: 0,
  };
}

function getCenter(focus: number, extent: number): number {
  return clampValue(0.5 + (0.5 - focus) * extent, 1 - extent / 2, extent / 2);
}

export function moveBox(box: Box, offset: Point): Box {
  'worklet';
  return {
    ...box,
    x: clampValue(box.x + offset.x, 0, 1 - box.width),
    y: clampValue(box.y + offset.y, 0, 1 - box.height),
  };
}

/** The box between two corners, kept inside the photo and large enough to see. */
export function createBoxFromCorners(anchor: Point, corner: Point): Box {
  'worklet';
  const x = clampValue(corner.x, 0, 1);
  const y = clampValue(corner.y, 0, 1);
  const width = Math.max(Math.abs(x - anchor.x), MIN_BOX_FRACTION);
  const height = Math.max(Math.abs(y - anchor.y), MIN_BOX_FRACTION);
  return moveBox(
    { x: 0, y: 0, width, height },
    { x: Math.min(x, anchor.x), y: Math.min(y, anchor.y) },
  );
}

/**
 * The point that stays fixed during a drag from `touch`: the opposite corner when resizing, or the
 * touch itself when drawing a new box. Null when the drag moves the box.
 */
export function findDragAnchor(box: Box, touch: Point, tolerance: Point): Point | null {
  'worklet';
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  const [nearX, farX] = touch.x < box.x + box.width / 2 ? [box.x, right] : [right, box.x];
  const [nearY, farY] = touch.y < box.y + box.height / 2 ? [box.y, bottom] : [bottom, box.y];
  if (Math.abs(touch.x - nearX) <= tolerance.x && Math.abs(touch.y - nearY) <= tolerance.y) {
    return { x: farX, y: farY };
  }
  const isInside = touch.x > box.x && touch.x < right && touch.y > box.y && touch.y < bottom;
  return isInside ? null : { x: clampValue(touch.x, 0, 1), y: clampValue(touch.y, 0, 1) };
}
