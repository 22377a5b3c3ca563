import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { JsonResponse } from '../http/route.decorators.js';
import { PublicRoute } from '../http/session.decorators.js';
import { HealthCheckService } from './health-check.service.js';

const serverHealthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthCheckController {
  constructor(private readonly healthCheckService: HealthCheckService) {}

  @Get()
  @PublicRoute()
  @JsonResponse(serverHealthSchema)
  async getServerHealth(): Promise<z.infer<typeof serverHealthSchema>> {
    await this.healthCheckService.checkDependencies();
    return { status: 'ok' };
  }
}
