import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import {
  alertChangesSchema,
  alertPageSchema,
  alertQuerySchema,
  alertSchema,
  type AlertChanges,
  type AlertDto,
  type AlertPage,
  type AlertQuery,
} from './alerts.dto.js';
import { AlertsService } from './alerts.service.js';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alertsService: AlertsService) {}

  @Get()
  @JsonResponse(alertPageSchema)
  listAlerts(
    @CurrentUser() user: User,
    @Query({ schema: alertQuerySchema }) query: AlertQuery,
  ): Promise<AlertPage> {
    return this.alertsService.listOpenAlerts(user.id, query);
  }

  @Patch(':id')
  @JsonResponse(alertSchema)
  updateAlert(
    @CurrentUser() user: User,
    @IdParam() alertId: string,
    @Body({ schema: alertChangesSchema }) { state }: AlertChanges,
  ): Promise<AlertDto> {
    return this.alertsService.setAlertState(user.id, alertId, state);
  }
}
