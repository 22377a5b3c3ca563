import { Module } from '@nestjs/common';
import { SpeciesModule } from '../species/species.module.js';
import { ZonesModule } from '../zones/zones.module.js';
import { PlantPhotosController } from './plant-photos.controller.js';
import { PlantPhotosRepository } from './plant-photos.repository.js';
import { PlantPhotosService } from './plant-photos.service.js';
import { PlantsController } from './plants.controller.js';
import { PlantsRepository } from './plants.repository.js';
import { PlantsService } from './plants.service.js';

@Module({
  imports: [SpeciesModule, ZonesModule],
  controllers: [PlantsController, PlantPhotosController],
  providers: [PlantsService, PlantsRepository, PlantPhotosService, PlantPhotosRepository],
  exports: [PlantsService, PlantPhotosService],
})
export class PlantsModule {}
