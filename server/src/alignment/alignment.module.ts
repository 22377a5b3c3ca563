import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { AlignmentRepository } from './alignment.repository.js';
import { AlignmentService } from './alignment.service.js';
import { ComparisonsController } from './comparisons.controller.js';
import { ComparisonsService } from './comparisons.service.js';
import { PhotoMatcher } from './photo-matcher.js';

@Module({
  imports: [MediaStorageModule, PhotosModule],
  controllers: [ComparisonsController],
  providers: [AlignmentService, AlignmentRepository, ComparisonsService, PhotoMatcher],
  exports: [AlignmentService],
})
export class AlignmentModule {}
