/** The inputs at which a ramp is 0 and 1. A ramp falls when the first is the larger. */
export type RampRange = readonly [zeroAt: number, oneAt: number];

/** A soft threshold: unlike a step, it turns a small change of `value` into a small change of the result. */
export function evaluateRamp(value: number, range: RampRange): number {
  return Math.min(1, Math.max(0, (value - range[0]) / (range[1] - range[0])));
}
