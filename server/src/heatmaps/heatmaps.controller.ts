import { Controller, Get } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { zoneHeatmapsSchema, type ZoneHeatmaps } from './heatmaps.dto.js';
import { HeatmapsService } from './heatmaps.service.js';

@Controller()
export class HeatmapsController {
  constructor(private readonly heatmapsService: HeatmapsService) {}

  @Get('zones/:id/heatmaps')
  @JsonResponse(zoneHeatmapsSchema)
  listHeatmaps(@CurrentUser() user: User, @IdParam() zoneId: string): Promise<ZoneHeatmaps> {
    return this.heatmapsService.listHeatmaps(user.id, zoneId);
  }
}
