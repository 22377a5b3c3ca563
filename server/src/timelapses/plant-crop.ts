import { clamp, groupBy, mapValues } from 'es-toolkit';
import {
  placePhotos,
  placeToCover,
  type PhotoPlacement,
  type PlaceablePhoto,
} from '../alignment/photo-placement.js';
import {
  convertFractionToPoint,
  getBoxCenter,
  transformBox,
  type Box,
  type Size,
} from '../alignment/similarity-transform.js';

/** The crop's size relative to the plant's. */
const CROP_MARGIN_FACTOR = 1.3;
/** Leaves at least 512 px across a 2048 px photo. */
const MIN_CROP_FRACTION = 0.25;
const UNIT_BOX: Box = { x: 0, y: 0, width: 1, height: 1 };

export interface PlantPhoto extends PlaceablePhoto {
  box: Box;
}

/** A photo before cropping. Both boxes are in fractions of the canvas. */
interface PlantView {
  placement: PhotoPlacement;
  plantBox: Box;
  /** The crop must stay inside this box. */
  availableBox: Box;
  /** Views with the same key share one crop. */
  cropKey: string | number;
}

/**
 * Crops each photo around the plant. Photos that line up share one crop around all of their boxes,
 * so the plant visibly grows; any other photo is cropped around its own box.
 */
export function placeAroundPlant(photos: PlantPhoto[], aspectRatio: number): PhotoPlacement[] {
  const views = placePhotos(photos, aspectRatio).map((placement, index): PlantView => {
    const photo = photos[index];
    const plantBox = projectBox(photo.box, photo, placement, aspectRatio);
    return photo.alignment && placement.isAligned && isCenterOnCanvas(plantBox)
      ? { placement, plantBox, availableBox: UNIT_BOX, cropKey: photo.alignment.viewpointId }
      : { ...createUnalignedView(photo, aspectRatio), cropKey: index };
  });
  const plantBoxByKey = mapValues(
    groupBy(views, (view) => view.cropKey),
    (group) => uniteBoxes(group.map((view) => view.plantBox)),
  );
  return views.map((view) => zoomToBox(view, plantBoxByKey[view.cropKey]));
}

function createUnalignedView(photo: PlantPhoto, aspectRatio: number): Omit<PlantView, 'cropKey'> {
  const placement = placeToCover(photo, aspectRatio);
  return {
    placement,
    plantBox: projectBox(photo.box, photo, placement, aspectRatio),
    availableBox: projectBox(UNIT_BOX, photo, placement, aspectRatio),
  };
}

function zoomToBox({ placement, availableBox }: PlantView, box: Box): PhotoPlacement {
  // Equal fractions of the canvas's width and height keep its aspect ratio.
  const cropFraction = clamp(
    CROP_MARGIN_FACTOR * Math.max(box.width, box.height),
    MIN_CROP_FRACTION,
    1,
  );
  const getCropStart = (center: number, start: number, length: number): number =>
    clamp(center - cropFraction / 2, start, start + length - cropFraction);
  const center = getBoxCenter(box);
  const cropLeft = getCropStart(center.x, availableBox.x, availableBox.width);
  const cropTop = getCropStart(center.y, availableBox.y, availableBox.height);
  return {
    centerX: (placement.centerX - cropLeft) / cropFraction,
    centerY: (placement.centerY - cropTop) / cropFraction,
    width: placement.width / cropFraction,
    rotationDeg: placement.rotationDeg,
  };
}

/** Converts a box from fractions of the photo to fractions of the canvas. */
function projectBox(box: Box, photo: Size, placement: PhotoPlacement, aspectRatio: number): Box {
  const canvas = { width: aspectRatio, height: 1 };
  const center = convertFractionToPoint({ x: placement.centerX, y: placement.centerY }, canvas);
  const transform = {
    scale: (placement.width * getWidthInLongEdges(canvas)) / getWidthInLongEdges(photo),
    rotationDeg: placement.rotationDeg,
    translateX: center.x,
    translateY: center.y,
  };
  return transformBox(box, transform, photo, canvas);
}

function getWidthInLongEdges({ width, height }: Size): number {
  return width / Math.max(width, height);
}

function isCenterOnCanvas(box: Box): boolean {
  const { x, y } = getBoxCenter(box);
  return Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
}

function uniteBoxes(boxes: Box[]): Box {
  const left = Math.min(...boxes.map((box) => box.x));
  const top = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x: left, y: top, width: right - left, height: bottom - top };
}
