import { Module } from '@nestjs/common';
import { AlignmentModule } from '../alignment/alignment.module.js';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { HeatmapRecomputationService } from './heatmap-recomputation.service.js';
import { HeatmapsController } from './heatmaps.controller.js';
import { HeatmapsRepository } from './heatmaps.repository.js';
import { HeatmapsService } from './heatmaps.service.js';
import { PlantPositionsRepository } from './plant-positions.repository.js';

@Module({
  imports: [AlignmentModule, MediaStorageModule, ZonesModule],
  controllers: [HeatmapsController],
  providers: [
    HeatmapsService,
    HeatmapRecomputationService,
    HeatmapsRepository,
    PlantPositionsRepository,
  ],
  exports: [HeatmapsService],
})
export class HeatmapsModule {}
