import { Module, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.js';
import { loadSpeciesCatalogue } from './load-species-catalogue.js';
import { SpeciesController } from './species.controller.js';
import { SpeciesRepository } from './species.repository.js';
import { SpeciesService } from './species.service.js';

@Module({
  controllers: [SpeciesController],
  providers: [SpeciesService, SpeciesRepository],
  exports: [SpeciesService],
})
export class SpeciesModule implements OnModuleInit {
  constructor(private readonly database: Database) {}

  onModuleInit(): Promise<void> {
    return loadSpeciesCatalogue(this.database);
  }
}
