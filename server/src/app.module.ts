import { Module, type DynamicModule } from '@nestjs/common';
import { AlertsModule } from './alerts/alerts.module.js';
import { AlignmentModule } from './alignment/alignment.module.js';
import { ArtefactsModule } from './artefacts/artefacts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CameraModule } from './camera/camera.module.js';
import { CareTasksModule } from './care-tasks/care-tasks.module.js';
import { ClockModule } from './clock/clock.module.js';
import type { AppConfig } from './config/app-config.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthCheckModule } from './health-check/health-check.module.js';
import { HealthScoresModule } from './health-scores/health-scores.module.js';
import { HeatmapsModule } from './heatmaps/heatmaps.module.js';
import { HttpModule } from './http/http.module.js';
import { IdentificationModule } from './identification/identification.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlantsModule } from './plants/plants.module.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { SpeciesModule } from './species/species.module.js';
import { TimelapsesModule } from './timelapses/timelapses.module.js';
import { UsersModule } from './users/users.module.js';
import { WeatherModule } from './weather/weather.module.js';
import { ZonesModule } from './zones/zones.module.js';

@Module({
  imports: [
    ClockModule,
    DatabaseModule,
    HttpModule,
    JobsModule,
    RateLimitsModule,
    HealthCheckModule,
    UsersModule,
    AuthModule,
    ZonesModule,
    PhotosModule,
    NotificationsModule,
    WeatherModule,
    SpeciesModule,
    PlantsModule,
    ArtefactsModule,
    AlignmentModule,
    HeatmapsModule,
    AlertsModule,
    CareTasksModule,
    HealthScoresModule,
    IdentificationModule,
    TimelapsesModule,
    CameraModule,
  ],
})
export class AppModule {
  static forRoot(config: AppConfig): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.forRoot(config)] };
  }
}
