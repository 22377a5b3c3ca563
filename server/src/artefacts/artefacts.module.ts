import { Module } from '@nestjs/common';
import { ImagingModule } from '../imaging/imaging.module.js';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { ArtefactsController } from './artefacts.controller.js';
import { ArtefactsRepository } from './artefacts.repository.js';
import { ArtefactsService } from './artefacts.service.js';
import { ComparisonsService } from './comparisons.service.js';

@Module({
  imports: [ImagingModule, MediaStorageModule, PhotosModule, ZonesModule],
  controllers: [ArtefactsController],
  providers: [ArtefactsService, ComparisonsService, ArtefactsRepository],
  exports: [ArtefactsService],
})
export class ArtefactsModule {}
