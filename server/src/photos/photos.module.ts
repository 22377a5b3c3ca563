import { Module } from '@nestjs/common';
import { ImagingModule } from '../imaging/imaging.module.js';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { PhotosController } from './photos.controller.js';
import { PhotosRepository } from './photos.repository.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [ImagingModule, MediaStorageModule, ZonesModule],
  controllers: [PhotosController],
  providers: [PhotosService, PhotosRepository],
  exports: [PhotosService],
})
export class PhotosModule {}
