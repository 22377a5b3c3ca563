import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { PlantModelModule } from '../plant-model/plant-model.module.js';
import { SpeciesModule } from '../species/species.module.js';
import { IdentificationController } from './identification.controller.js';
import { IdentificationRepository } from './identification.repository.js';
import { IdentificationService } from './identification.service.js';

@Module({
  imports: [PhotosModule, PlantModelModule, SpeciesModule],
  controllers: [IdentificationController],
  providers: [IdentificationService, IdentificationRepository],
})
export class IdentificationModule {}
