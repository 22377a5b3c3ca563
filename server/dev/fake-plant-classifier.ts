import type { RgbImage } from '../src/plant-model/box-pixels.js';
import type {
  Classification,
  PlantClassifier,
  Prediction,
} from '../src/plant-model/plant-classifier.js';

/** For tests: answers with its own properties, and records the last image. */
export class FakePlantClassifier implements PlantClassifier {
  predictions: Prediction[] = [];
  healthyProbability = 1;
  lastImage?: RgbImage;

  classifyImage(image: RgbImage): Promise<Classification> {
    this.lastImage = image;
    return Promise.resolve({
      predictions: this.predictions,
      healthyProbability: this.healthyProbability,
      nonPlantProbability: 0,
      discolorationMap: { size: 1, probabilities: Float32Array.of(0) },
    });
  }
}
