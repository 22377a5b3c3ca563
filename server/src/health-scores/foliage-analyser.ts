import { Injectable } from '@nestjs/common';
import { decodeBox, toPixelRegion } from '../plant-model/box-pixels.js';
import { PlantClassifier } from '../plant-model/plant-classifier.js';
import { measureFoliageAreas } from './foliage-mask.js';
import type { AnalysisRequest, ImageAnalyser, ImageAnalysis } from './image-analyser.js';
import { computeImageFactors, hasNoFoliage } from './image-factors.js';
import { isBoxTooSmall, isColourless, isTooDark } from './photo-quality.js';
import { samplePixels } from './pixel-samples.js';

@Injectable()
export class FoliageAnalyser implements ImageAnalyser {
  constructor(private readonly classifier: PlantClassifier) {}

  async analyseImage({
    jpeg,
    photoSize,
    box,
    foliageType,
  }: AnalysisRequest): Promise<ImageAnalysis> {
    if (isBoxTooSmall(toPixelRegion(box, photoSize))) return { unscoredReason: 'box_too_small' };

    const image = await decodeBox(jpeg, box);
    const samples = samplePixels(image);
    if (isTooDark(samples)) return { unscoredReason: 'photo_too_dark' };
    if (isColourless(samples)) return { unscoredReason: 'photo_has_no_colour' };

    const { discolorationMap, healthyProbability, nonPlantProbability } =
      await this.classifier.classifyImage(image);
    const areas = measureFoliageAreas(samples, discolorationMap, foliageType);
    if (hasNoFoliage(areas, nonPlantProbability)) return { unscoredReason: 'no_foliage' };
    return computeImageFactors(areas, healthyProbability, foliageType);
  }
}
