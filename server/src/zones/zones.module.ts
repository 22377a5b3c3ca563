import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { ZonesController } from './zones.controller.js';
import { ZonesRepository } from './zones.repository.js';
import { ZonesService } from './zones.service.js';

@Module({
  imports: [MediaStorageModule],
  controllers: [ZonesController],
  providers: [ZonesService, ZonesRepository],
  exports: [ZonesService],
})
export class ZonesModule {}
