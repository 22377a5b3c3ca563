import { Module } from '@nestjs/common';
import { AlertNotifier } from './alert-notifier.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';

@Module({
  controllers: [AlertsController],
  providers: [AlertsService, AlertsRepository, AlertNotifier],
  exports: [AlertsService],
})
export class AlertsModule {}
