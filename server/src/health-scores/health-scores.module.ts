import { Module } from '@nestjs/common';
import { AlignmentModule } from '../alignment/alignment.module.js';
import { CareTasksModule } from '../care-tasks/care-tasks.module.js';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { PlantModelModule } from '../plant-model/plant-model.module.js';
import { PlantsModule } from '../plants/plants.module.js';
import { WeatherModule } from '../weather/weather.module.js';
import { FoliageAnalyser } from './foliage-analyser.js';
import { HealthScoresController } from './health-scores.controller.js';
import { HealthScoresRepository } from './health-scores.repository.js';
import { HealthScoresService } from './health-scores.service.js';
import { ImageAnalyser } from './image-analyser.js';
import { ScoreHistoryService } from './score-history.service.js';
import { SnapshotTrackingRepository } from './snapshot-tracking.repository.js';
import { SnapshotTrackingService } from './snapshot-tracking.service.js';

@Module({
  imports: [
    AlignmentModule,
    CareTasksModule,
    MediaStorageModule,
    PhotosModule,
    PlantModelModule,
    PlantsModule,
    WeatherModule,
  ],
  controllers: [HealthScoresController],
  providers: [
    HealthScoresService,
    HealthScoresRepository,
    ScoreHistoryService,
    SnapshotTrackingService,
    SnapshotTrackingRepository,
    { provide: ImageAnalyser, useClass: FoliageAnalyser },
  ],
})
export class HealthScoresModule {}
