import { Module } from '@nestjs/common';
import { MediaStorageModule } from '../media-storage/media-storage.module.js';
import { HealthCheckController } from './health-check.controller.js';
import { HealthCheckService } from './health-check.service.js';

@Module({
  imports: [MediaStorageModule],
  controllers: [HealthCheckController],
  providers: [HealthCheckService],
})
export class HealthCheckModule {}
