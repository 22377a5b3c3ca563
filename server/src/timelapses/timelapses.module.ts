import { Module } from '@nestjs/common';
import { AlignmentModule } from '../alignment/alignment.module.js';
import { ArtefactsModule } from '../artefacts/artefacts.module.js';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { PlantsModule } from '../plants/plants.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { FramesRepository } from './frames.repository.js';
import { FramesService } from './frames.service.js';
import { TimelapseExportService } from './timelapse-export.service.js';
import { TimelapsesController } from './timelapses.controller.js';
import { TimelapsesRepository } from './timelapses.repository.js';
import { TimelapsesService } from './timelapses.service.js';

@Module({
  imports: [AlignmentModule, ArtefactsModule, MediaStorageModule, PlantsModule, ZonesModule],
  controllers: [TimelapsesController],
  providers: [
    TimelapsesService,
    TimelapseExportService,
    TimelapsesRepository,
    FramesService,
    FramesRepository,
  ],
})
export class TimelapsesModule {}
