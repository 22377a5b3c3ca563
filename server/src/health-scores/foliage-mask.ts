import type { RgbImage } from '../plant-model/box-pixels.js';
import { evaluateRamp, type RampRange } from './linear-ramp.js';

// Pixels are classed by hue and saturation, which do not depend on exposure.
const SATURATION_RAMP: RampRange = [0.06, 0.14];
/** The hue of a darker pixel is noise. */
const VALUE_RAMP: RampRange = [0.04, 0.1];
const RED_TO_BROWN_DEG: RampRange = [4, 16];
const BROWN_TO_YELLOW_DEG: RampRange = [42, 52];
const YELLOW_TO_GREEN_DEG: RampRange = [52, 66];
const BLUE_TO_GREEN_DEG: RampRange = [190, 170];
const RED_TO_PURPLE_DEG: RampRange = [4, -8];
/** Purple leaves are darker than pink and purple flowers. */
const PURPLE_LEAF_VALUE_RAMP: RampRange = [0.7, 0.35];
/** Hues run from violet (-90°) through red (0°) to blue (270°), so that no class wraps around. */
const MIN_HUE_DEG = -90;
const SAMPLE_STEP_PX = 2;

export interface DiscolorationMap {
  size: number;
  probabilities: Float32Array;
}

/** Shares of the box that are leaves of each colour. The rest is soil, flowers, fruit or background. */
export interface FoliageAreas {
  green: number;
  purple: number;
  yellow: number;
  brown: number;
}

export interface PixelSample {
  /** The position, in fractions of the box. */
  x: number;
  y: number;
  hueDeg: number;
  saturation: number;
  value: number;
}

export function samplePixels({ data, width, height }: RgbImage): PixelSample[] {
  const samples: PixelSample[] = [];
  for (let row = 0; row < height; row += SAMPLE_STEP_PX) {
    for (let column = 0; column < width; column += SAMPLE_STEP_PX) {
      const offset = 3 * (row * width + column);
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      const maximum = Math.max(red, green, blue);
      const chroma = maximum - Math.min(red, green, blue);
      samples.push({
        x: column / width,
        y: row / height,
        hueDeg: computeHueDeg(red, green, blue),
        saturation: maximum === 0 ? 0 : chroma / maximum,
        value: maximum / 255,
      });
    }
  }
  return samples;
}

/** Colour alone cannot tell a dead leaf from soil or a marigold, so `map` weighs those pixels. */
export function measureFoliageAreas(samples: PixelSample[], map: DiscolorationMap): FoliageAreas {
  const areas = { green: 0, purple: 0, yellow: 0, brown: 0 };
  for (const { x, y, hueDeg, saturation, value } of samples) {
    const area =
      (evaluateRamp(saturation, SATURATION_RAMP) * evaluateRamp(value, VALUE_RAMP)) /
      samples.length;
    const leafProbability =
      map.probabilities[Math.floor(y * map.size) * map.size + Math.floor(x * map.size)];
    const pastRed = evaluateRamp(hueDeg, RED_TO_BROWN_DEG);
    const pastBrown = evaluateRamp(hueDeg, BROWN_TO_YELLOW_DEG);
    const pastYellow = evaluateRamp(hueDeg, YELLOW_TO_GREEN_DEG);
    areas.purple +=
      area * evaluateRamp(hueDeg, RED_TO_PURPLE_DEG) * evaluateRamp(value, PURPLE_LEAF_VALUE_RAMP);
    areas.brown += area * (pastRed - pastBrown) * leafProbability;
    areas.yellow += area * (pastBrown - pastYellow) * leafProbability;
    areas.green += area * pastYellow * evaluateRamp(hueDeg, BLUE_TO_GREEN_DEG);
  }
  return areas;
}

function computeHueDeg(red: number, green: number, blue: number): number {
  const hueDeg =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  return hueDeg < MIN_HUE_DEG ? hueDeg + 360 : hueDeg;
}
