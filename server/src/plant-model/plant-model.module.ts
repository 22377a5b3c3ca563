import { Module } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { readModelFiles } from './model-files.js';
import { OnnxPlantClassifier } from './onnx-plant-classifier.js';
import { PlantClassifier } from './plant-classifier.js';

@Module({
  providers: [
    {
      provide: PlantClassifier,
      inject: [AppConfig],
      useFactory: async (config: AppConfig) =>
        new OnnxPlantClassifier(await readModelFiles(config.plantModelDirectory)),
    },
  ],
  exports: [PlantClassifier],
})
export class PlantModelModule {}
