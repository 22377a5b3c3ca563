import sharp from 'sharp';
import { UNCHANGED_GROWTH } from '../src/health-scores/growth.js';
import { FACTOR_POINTS } from '../src/health-scores/health-score-formula.js';
import type {
  AnalysisRequest,
  ImageAnalyser,
  ImageAnalysis,
} from '../src/health-scores/image-analyser.js';

const BASE_WIDTH_PX = 1000;
const HEIGHT_PX = 750;
const DEFAULT_SCORE = 85;
const IMAGE_POINTS = FACTOR_POINTS.colour + FACTOR_POINTS.leafCondition;
const MIN_SCORE = FACTOR_POINTS.growth * UNCHANGED_GROWTH + FACTOR_POINTS.weatherStress;
const MAX_SCORE = MIN_SCORE + IMAGE_POINTS;

function isReachableScore(score: number): boolean {
  return score >= MIN_SCORE && score <= MAX_SCORE;
}

/**
 * A photo that is 1000 + N px wide scores N, for N from 20 to 90; any other scores 85. Weather
 * stress still applies. The fake has no state, so a request and a job agree on a photo's score.
 */
export class FakeImageAnalyser implements ImageAnalyser {
  analyseImage({ photoSize }: AnalysisRequest): Promise<ImageAnalysis> {
    const encodedScore = photoSize.width - BASE_WIDTH_PX;
    const score = isReachableScore(encodedScore) ? encodedScore : DEFAULT_SCORE;
    const factor = (score - MIN_SCORE) / IMAGE_POINTS;
    return Promise.resolve({ colour: factor, leafCondition: factor, greenFraction: 0.5 });
  }
}

/** A photo to which `FakeImageAnalyser` gives `score`. */
export function createJpegWithScore(score: number): Promise<Buffer> {
  if (!isReachableScore(score)) {
    throw new RangeError(`score must be between ${MIN_SCORE} and ${MAX_SCORE}, received ${score}`);
  }
  return sharp({
    create: { width: BASE_WIDTH_PX + score, height: HEIGHT_PX, channels: 3, background: '#4a8f3c' },
  })
    .jpeg()
    .toBuffer();
}
