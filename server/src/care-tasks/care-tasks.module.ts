import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { HeatmapsModule } from '../heatmaps/heatmaps.module.js';
import { WeatherModule } from '../weather/weather.module.js';
import { CareContextLoader } from './care-context.loader.js';
import { CareContextRepository } from './care-context.repository.js';
import { CareRefreshService } from './care-refresh.service.js';
import { CareTasksController } from './care-tasks.controller.js';
import { CareTasksRepository } from './care-tasks.repository.js';
import { CareTasksService } from './care-tasks.service.js';
import { DailyCareRepository } from './daily-care.repository.js';
import { DailyCareService } from './daily-care.service.js';
import { PlantLocksRepository } from './plant-locks.repository.js';

@Module({
  imports: [AlertsModule, HeatmapsModule, WeatherModule],
  controllers: [CareTasksController],
  providers: [
    CareTasksService,
    CareTasksRepository,
    CareRefreshService,
    CareContextLoader,
    CareContextRepository,
    PlantLocksRepository,
    DailyCareService,
    DailyCareRepository,
  ],
  exports: [CareRefreshService],
})
export class CareTasksModule {}
