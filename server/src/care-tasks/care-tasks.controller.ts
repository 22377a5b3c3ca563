import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import {
  careTaskChangesSchema,
  careTaskPageSchema,
  careTaskQuerySchema,
  careTaskSchema,
  type CareTaskChanges,
  type CareTaskDto,
  type CareTaskPage,
  type CareTaskQuery,
} from './care-tasks.dto.js';
import { CareTasksService } from './care-tasks.service.js';

@Controller('care-tasks')
export class CareTasksController {
  constructor(private readonly careTasksService: CareTasksService) {}

  @Get()
  @JsonResponse(careTaskPageSchema)
  listCareTasks(
    @CurrentUser() user: User,
    @Query({ schema: careTaskQuerySchema }) query: CareTaskQuery,
  ): Promise<CareTaskPage> {
    return this.careTasksService.listTasks(user, query);
  }

  @Patch(':id')
  @JsonResponse(careTaskSchema)
  updateCareTask(
    @CurrentUser() user: User,
    @IdParam() taskId: string,
    @Body({ schema: careTaskChangesSchema }) changes: CareTaskChanges,
  ): Promise<CareTaskDto> {
    return this.careTasksService.updateTask(user, taskId, changes);
  }
}
