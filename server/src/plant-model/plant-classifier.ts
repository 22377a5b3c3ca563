import type { RgbImage } from './box-pixels.js';

export interface Prediction {
  /** A species, or a genus where the model does not tell its species apart. */
  scientificName: string;
  confidence: number;
}

export interface Classification {
  /** Every plant class, most confident first. All are low for an unknown plant or a non-plant. */
  predictions: Prediction[];
  /** The probability that the leaves show no disease. */
  healthyProbability: number;
  nonPlantProbability: number;
  /** A row-major grid over the image: the probability that a cell's yellow and brown are leaves. */
  discolorationMap: { size: number; probabilities: Float32Array };
}

export abstract class PlantClassifier {
  abstract classifyImage(image: RgbImage): Promise<Classification>;
}
