import { Body, Controller, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import type { PageRequest } from '../database/keyset.js';
import type { Candidate } from '../database/schema/identifications.js';
import type { User } from '../database/schema/users.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import {
  candidatesSchema,
  identificationChoiceSchema,
  identificationPageSchema,
  identificationSchema,
  identifyRequestSchema,
  type IdentificationChoice,
  type IdentificationDto,
  type IdentifyRequest,
} from './identification.dto.js';
import { IdentificationService } from './identification.service.js';

@Controller()
export class IdentificationController {
  constructor(private readonly identificationService: IdentificationService) {}

  @Post('identify')
  @UserRateLimit({ name: 'identifications', maxPerHour: 2000 })
  @JsonResponse(candidatesSchema, HttpStatus.CREATED)
  identifyPlant(
    @CurrentUser() user: User,
    @Body({ schema: identifyRequestSchema }) request: IdentifyRequest,
  ): Promise<Candidate[]> {
    return this.identificationService.identifyPlant(user.id, request);
  }

  @Get('photos/:id/identifications')
  @JsonResponse(identificationPageSchema)
  listPhotoIdentifications(
    @CurrentUser() user: User,
    @IdParam() photoId: string,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<IdentificationDto>> {
    return this.identificationService.listIdentifications(user.id, photoId, page);
  }

  @Patch('identifications/:id')
  @JsonResponse(identificationSchema)
  recordIdentificationChoice(
    @CurrentUser() user: User,
    @IdParam() identificationId: string,
    @Body({ schema: identificationChoiceSchema }) choice: IdentificationChoice,
  ): Promise<IdentificationDto> {
    return this.identificationService.recordChoice(user.id, identificationId, choice);
  }
}
