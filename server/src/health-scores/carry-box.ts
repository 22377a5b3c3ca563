import { clamp } from 'es-toolkit';
import {
  transformBox,
  type Box,
  type SimilarityTransform,
  type Size,
} from '../alignment/similarity-transform.js';

/** With less of the plant in the frame, the missing part would read as shrinking. */
const MIN_VISIBLE_FRACTION = 0.75;

/** Returns where `box` lies in the target photo, or null when too little of it does. */
export function carryBox(
  box: Box,
  transform: SimilarityTransform,
  sourceSize: Size,
  targetSize: Size,
): Box | null {
  const movedBox = transformBox(box, transform, sourceSize, targetSize);
  const visibleBox = clipToPhoto(movedBox);
  const visibleFraction =
    (visibleBox.width * visibleBox.height) / (movedBox.width * movedBox.height);
  return visibleFraction >= MIN_VISIBLE_FRACTION ? visibleBox : null;
}

function clipToPhoto(box: Box): Box {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  return {
    x,
    y,
    width: clamp(box.x + box.width, 0, 1) - x,
    height: clamp(box.y + box.height, 0, 1) - y,
  };
}
