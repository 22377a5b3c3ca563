import type { Box, Size } from '../alignment/similarity-transform.js';
import type { UnscoredReason } from '../database/schema/health-scores.js';
import type { FoliageType } from './foliage-mask.js';

export interface AnalysisRequest {
  jpeg: Buffer;
  photoSize: Size;
  box: Box;
  foliageType: FoliageType;
}

/** Each value is 0-1. */
export interface ImageFactors {
  colour: number;
  leafCondition: number;
  /** The green share of the box. */
  greenFraction: number;
}

export type ImageAnalysis = ImageFactors | { unscoredReason: UnscoredReason };

/** The injection token of the image analysis. */
export abstract class ImageAnalyser {
  abstract analyseImage(request: AnalysisRequest): Promise<ImageAnalysis>;
}
