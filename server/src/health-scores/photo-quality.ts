import type { Size } from '../alignment/similarity-transform.js';
import type { Photo } from '../database/schema/photos.js';
import { getSunAltitudeDeg, type Location } from '../heatmaps/daylight.js';
import type { PixelSample } from './pixel-samples.js';

const MIN_BOX_EDGE_PX = 64;
const MIN_LIT_VALUE = 0.2;
/** A share of the box rather than its mean, so that a lit plant on a black ground is scored. */
const MIN_LIT_FRACTION = 0.08;
/** The end of civil twilight. */
const NIGHT_SUN_ALTITUDE_DEG = -6;
/** A lamp-lit garden measures about 0.21; a lit room or a flash photo is brighter. */
const MIN_NIGHT_BRIGHTNESS = 0.25;
const MIN_CHROMA = 0.04;
const MIN_COLOURED_FRACTION = 0.02;

export function isBoxTooSmall(sizePx: Size): boolean {
  return Math.min(sizePx.width, sizePx.height) < MIN_BOX_EDGE_PX;
}

export function isTooDark(samples: PixelSample[]): boolean {
  const litSamples = samples.filter(({ value }) => value >= MIN_LIT_VALUE);
  return litSamples.length / samples.length < MIN_LIT_FRACTION;
}

/** Garden lamps give enough light to pass `isTooDark`, but not the leaves' true colours. */
export function isDimNightPhoto(
  photo: Pick<Photo, 'takenAt' | 'utcOffsetMinutes' | 'isDateEstimated' | 'brightness'>,
  location: Location | null,
): boolean {
  return (
    photo.brightness < MIN_NIGHT_BRIGHTNESS &&
    !photo.isDateEstimated &&
    getSunAltitudeDeg(photo, location) < NIGHT_SUN_ALTITUDE_DEG
  );
}

/** True for a camera's infrared night mode, and for a black-and-white photo. */
export function isColourless(samples: PixelSample[]): boolean {
  const colouredSamples = samples.filter(
    ({ saturation, value }) => saturation * value >= MIN_CHROMA,
  );
  return colouredSamples.length / samples.length < MIN_COLOURED_FRACTION;
}
