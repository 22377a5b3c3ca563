import { Controller, Get, Query } from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import {
  comparisonAlignmentSchema,
  comparisonQuerySchema,
  type ComparisonAlignment,
  type ComparisonQuery,
} from './comparisons.dto.js';
import { ComparisonsService } from './comparisons.service.js';

@Controller('comparisons')
export class ComparisonsController {
  constructor(private readonly comparisonsService: ComparisonsService) {}

  @Get('alignment')
  @JsonResponse(comparisonAlignmentSchema)
  getComparisonAlignment(
    @CurrentUser() user: User,
    @Query({ schema: comparisonQuerySchema }) query: ComparisonQuery,
  ): Promise<ComparisonAlignment> {
    return this.comparisonsService.getAlignment(user.id, query);
  }
}
