import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import type { PageRequest } from '../database/keyset.js';
import type { User } from '../database/schema/users.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import {
  deletionImpactSchema,
  newZoneSchema,
  zoneChangesSchema,
  zonePageSchema,
  zoneSchema,
  type DeletionImpact,
  type NewZone,
  type ZoneChanges,
} from './zones.dto.js';
import type { ZoneSummary } from './zones.repository.js';
import { ZonesService } from './zones.service.js';

@Controller('zones')
export class ZonesController {
  constructor(private readonly zonesService: ZonesService) {}

  @Get()
  @JsonResponse(zonePageSchema)
  listZones(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<ZoneSummary>> {
    return this.zonesService.listSummaries(user.id, page);
  }

  @Post()
  @JsonResponse(zoneSchema, HttpStatus.CREATED)
  createZone(
    @CurrentUser() user: User,
    @Body({ schema: newZoneSchema }) newZone: NewZone,
  ): Promise<ZoneSummary> {
    return this.zonesService.createZone(user.id, newZone);
  }

  @Get(':id')
  @JsonResponse(zoneSchema)
  getZone(@CurrentUser() user: User, @IdParam() zoneId: string): Promise<ZoneSummary> {
    return this.zonesService.getSummary(user.id, zoneId);
  }

  @Patch(':id')
  @JsonResponse(zoneSchema)
  updateZone(
    @CurrentUser() user: User,
    @IdParam() zoneId: string,
    @Body({ schema: zoneChangesSchema }) changes: ZoneChanges,
  ): Promise<ZoneSummary> {
    return this.zonesService.updateZone(user.id, zoneId, changes);
  }

  @Get(':id/deletion-impact')
  @JsonResponse(deletionImpactSchema)
  getZoneDeletionImpact(
    @CurrentUser() user: User,
    @IdParam() zoneId: string,
  ): Promise<DeletionImpact> {
    return this.zonesService.getDeletionImpact(user.id, zoneId);
  }

  @Delete(':id')
  @EmptyResponse()
  deleteZone(@CurrentUser() user: User, @IdParam() zoneId: string): Promise<void> {
    return this.zonesService.deleteZone(user.id, zoneId);
  }
}
