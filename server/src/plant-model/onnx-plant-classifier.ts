import type { OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { getWorkerUrl } from '../imaging/worker-url.js';
import { createModelInput, type RgbImage } from './box-pixels.js';
import type { InferenceRequest, InferenceResult } from './inference.worker.js';
import type { ModelFiles } from './model-files.js';
import type { Classification, PlantClassifier } from './plant-classifier.js';

export class OnnxPlantClassifier implements PlantClassifier, OnApplicationShutdown {
  /** Starts on first use, and then keeps its model loaded. */
  private readonly worker = new Piscina<InferenceRequest, InferenceResult>({
    filename: getWorkerUrl('inference.worker', import.meta.url),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
  });

  constructor(private readonly modelFiles: ModelFiles) {}

  async onApplicationShutdown(): Promise<void> {
    await this.worker.close();
  }

  async classifyImage(image: RgbImage): Promise<Classification> {
    const { modelPath, labels } = this.modelFiles;
    const { confidences, ...otherOutputs } = await this.worker.run({
      modelPath,
      image: await createModelInput(image),
    });
    if (confidences.length !== labels.length) {
      throw new Error(`${modelPath} has ${confidences.length} classes but ${labels.length} labels`);
    }
    const predictions = labels
      .map((scientificName, index) => ({ scientificName, confidence: confidences[index] }))
      .sort((left, right) => right.confidence - left.confidence);
    return { predictions, ...otherOutputs };
  }
}
