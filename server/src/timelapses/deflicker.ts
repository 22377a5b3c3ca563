import { clamp, sumBy } from 'es-toolkit';
import { isDarkFrame } from './select-frames.js';

/** Frames on each side. An odd radius cancels a flicker that alternates from frame to frame. */
const WINDOW_RADIUS = 5;
/** A larger correction would clip highlights or turn white to grey. */
const MAX_GAIN = 1.4;

/**
 * Returns the factor that brings each frame to the weighted mean brightness of its neighbours, so
 * that flicker goes and seasonal change stays. Dark frames are neither changed nor counted.
 */
export function computeBrightnessGains(brightnesses: number[]): number[] {
  return brightnesses.map((brightness, index) =>
    isDarkFrame(brightness)
      ? 1
      : clamp(computeWindowMean(brightnesses, index) / brightness, 1 / MAX_GAIN, MAX_GAIN),
  );
}

function computeWindowMean(brightnesses: number[], centerIndex: number): number {
  const startIndex = Math.max(0, centerIndex - WINDOW_RADIUS);
  const samples = brightnesses
    .slice(startIndex, centerIndex + WINDOW_RADIUS + 1)
    .map((brightness, offset) => ({
      brightness,
      weight: WINDOW_RADIUS + 1 - Math.abs(startIndex + offset - centerIndex),
    }))
    .filter((sample) => !isDarkFrame(sample.brightness));
  return (
    sumBy(samples, (sample) => sample.weight * sample.brightness) /
    sumBy(samples, (sample) => sample.weight)
  );
}
