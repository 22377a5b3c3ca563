import { Body, Controller, Delete, Get, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import type { PageRequest } from '../database/keyset.js';
import type { User } from '../database/schema/users.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import {
  newPlantSchema,
  plantChangesSchema,
  plantDetailSchema,
  plantPageSchema,
  type NewPlant,
  type PlantChanges,
  type PlantDetailDto,
  type PlantDto,
} from './plants.dto.js';
import { PlantsService } from './plants.service.js';

@Controller()
export class PlantsController {
  constructor(private readonly plantsService: PlantsService) {}

  @Get('zones/:id/plants')
  @JsonResponse(plantPageSchema)
  listZonePlants(
    @CurrentUser() user: User,
    @IdParam() zoneId: string,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<PlantDto>> {
    return this.plantsService.listPlants(user.id, zoneId, page);
  }

  @Post('plants')
  @JsonResponse(plantDetailSchema, HttpStatus.CREATED)
  createPlant(
    @CurrentUser() user: User,
    @Body({ schema: newPlantSchema }) newPlant: NewPlant,
  ): Promise<PlantDetailDto> {
    return this.plantsService.createPlant(user.id, newPlant);
  }

  @Get('plants/:id')
  @JsonResponse(plantDetailSchema)
  getPlant(@CurrentUser() user: User, @IdParam() plantId: string): Promise<PlantDetailDto> {
    return this.plantsService.getPlantDetail(user.id, plantId);
  }

  @Patch('plants/:id')
  @JsonResponse(plantDetailSchema)
  updatePlant(
    @CurrentUser() user: User,
    @IdParam() plantId: string,
    @Body({ schema: plantChangesSchema }) changes: PlantChanges,
  ): Promise<PlantDetailDto> {
    return this.plantsService.updatePlant(user.id, plantId, changes);
  }

  @Delete('plants/:id')
  @EmptyResponse()
  deletePlant(@CurrentUser() user: User, @IdParam() plantId: string): Promise<void> {
    return this.plantsService.deletePlant(user.id, plantId);
  }
}
