/** A point is lit when it is this many times brighter than its shade level. */
const LIT_BRIGHTNESS_RATIO = 1.2;
const LOG_LIT_RATIO = Math.log(LIT_BRIGHTNESS_RATIO);
/** A smaller bright or dark patch is a person or a wheelbarrow rather than sun or shadow. */
const MIN_PATCH_FRACTION = 0.04;
/** A lower sun gives glare and a colour cast rather than measurable shadows. */
const MIN_SHADOW_ALTITUDE_DEG = 8;

export interface LightSample {
  localHour: number;
  sunAltitudeDeg: number;
  /** By measurement point; NaN where the sample does not show the point. */
  logBrightness: number[];
}

export interface CorrectedSample extends LightSample {
  /** `logBrightness` less the surface's. */
  light: number[];
  levels: LightLevels;
}

/** A sample's two levels of log brightness, once surface colour is subtracted. */
export interface LightLevels {
  shade: number;
  /** Equals `shade` when the sample is evenly lit. */
  sun: number;
}

export function correctSample(sample: LightSample, surface: number[]): CorrectedSample {
  const light = sample.logBrightness.map((value, point) => value - surface[point]);
  return { ...sample, light, levels: measureLightLevels(light, sample.sunAltitudeDeg) };
}

/** Splits the finite `values` into a dark and a bright class, and returns the classes' medians. */
function measureLightLevels(values: number[], sunAltitudeDeg: number): LightLevels {
  const sorted = new Float64Array(values.filter(Number.isFinite)).sort();
  const splitIndex = findSplitIndex(sorted);
  const getMedian = (start: number, end: number): number => sorted[Math.floor((start + end) / 2)];
  const levels = { shade: getMedian(0, splitIndex), sun: getMedian(splitIndex, sorted.length) };
  const evenLevel = getMedian(0, sorted.length);
  const hasShadows =
    sunAltitudeDeg >= MIN_SHADOW_ALTITUDE_DEG && getContrast(levels) > LIT_BRIGHTNESS_RATIO;
  return hasShadows ? levels : { shade: evenLevel, sun: evenLevel };
}

/** Returns how many times brighter sun is than shade. */
export function getContrast({ shade, sun }: LightLevels): number {
  return Math.exp(sun - shade);
}

/** In strong sun, a point that is nearer the shade level is a shadow's edge or reflected light. */
export function getLitThreshold({ shade, sun }: LightLevels): number {
  return shade + Math.max(LOG_LIT_RATIO, (sun - shade) / 2);
}

/** Otsu's method: the split with the greatest variance between the classes. */
function findSplitIndex(sorted: Float64Array): number {
  const total = sorted.reduce((sum, value) => sum + value, 0);
  const minCount = sorted.length * MIN_PATCH_FRACTION;
  let best = { index: 0, variance: 0 };
  let darkSum = 0;
  for (let darkCount = 1; darkCount < sorted.length - minCount; darkCount++) {
    darkSum += sorted[darkCount - 1];
    const brightCount = sorted.length - darkCount;
    const meanDifference = (total - darkSum) / brightCount - darkSum / darkCount;
    const variance = darkCount * brightCount * meanDifference ** 2;
    if (darkCount >= minCount && variance > best.variance) best = { index: darkCount, variance };
  }
  return best.index;
}
