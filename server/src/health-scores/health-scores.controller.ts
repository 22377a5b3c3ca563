import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import type { PageRequest } from '../database/keyset.js';
import type { User } from '../database/schema/users.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import {
  healthScorePageSchema,
  healthScoreSchema,
  scoreRequestSchema,
  type HealthScoreDto,
  type ScoreRequest,
} from './health-scores.dto.js';
import { HealthScoresService } from './health-scores.service.js';

@Controller()
export class HealthScoresController {
  constructor(private readonly healthScoresService: HealthScoresService) {}

  @Post('scores')
  @UserRateLimit({ name: 'scores', maxPerHour: 5000 })
  @JsonResponse(healthScoreSchema, HttpStatus.CREATED)
  scorePhoto(
    @CurrentUser() user: User,
    @Body({ schema: scoreRequestSchema }) request: ScoreRequest,
  ): Promise<HealthScoreDto> {
    return this.healthScoresService.scorePhoto(user.id, request);
  }

  @Get('plants/:id/scores')
  @JsonResponse(healthScorePageSchema)
  listPlantScores(
    @CurrentUser() user: User,
    @IdParam() plantId: string,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<HealthScoreDto>> {
    return this.healthScoresService.listScores(user.id, plantId, page);
  }
}
