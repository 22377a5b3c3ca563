import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import { FramesService } from './frames.service.js';
import {
  frameQuerySchema,
  newTimelapseSchema,
  timelapseFramesSchema,
  timelapseSchema,
  type FrameQuery,
  type NewTimelapse,
  type TimelapseDto,
  type TimelapseFramesDto,
} from './timelapses.dto.js';
import { TimelapsesService } from './timelapses.service.js';

@Controller('timelapses')
export class TimelapsesController {
  constructor(
    private readonly timelapsesService: TimelapsesService,
    private readonly framesService: FramesService,
  ) {}

  @Get('frames')
  @JsonResponse(timelapseFramesSchema)
  listTimelapseFrames(
    @CurrentUser() user: User,
    @Query({ schema: frameQuerySchema }) query: FrameQuery,
  ): Promise<TimelapseFramesDto> {
    return this.framesService.previewFrames({ ...query, userId: user.id });
  }

  @Post()
  @UserRateLimit({ name: 'timelapse-exports', maxPerHour: 120 })
  @JsonResponse(timelapseSchema, HttpStatus.CREATED)
  createTimelapse(
    @CurrentUser() user: User,
    @Body({ schema: newTimelapseSchema }) newTimelapse: NewTimelapse,
  ): Promise<TimelapseDto> {
    return this.timelapsesService.createTimelapse(user.id, newTimelapse);
  }

  @Get(':id')
  @JsonResponse(timelapseSchema)
  getTimelapse(@CurrentUser() user: User, @IdParam() timelapseId: string): Promise<TimelapseDto> {
    return this.timelapsesService.getTimelapse(user.id, timelapseId);
  }
}
