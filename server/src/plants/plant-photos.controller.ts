import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import type { PageRequest } from '../database/keyset.js';
import type { User } from '../database/schema/users.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { PlantPhotosService } from './plant-photos.service.js';
import {
  photoTagSchema,
  plantPhotoPageSchema,
  plantPhotoSchema,
  type PhotoTag,
  type PlantPhotoDto,
} from './plants.dto.js';

@Controller('plants/:id/photos')
export class PlantPhotosController {
  constructor(private readonly plantPhotosService: PlantPhotosService) {}

  @Get()
  @JsonResponse(plantPhotoPageSchema)
  listPlantPhotos(
    @CurrentUser() user: User,
    @IdParam() plantId: string,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<PlantPhotoDto>> {
    return this.plantPhotosService.listPhotos(user.id, plantId, page);
  }

  @Put(':photoId')
  @JsonResponse(plantPhotoSchema)
  tagPhoto(
    @CurrentUser() user: User,
    @IdParam() plantId: string,
    @IdParam('photoId') photoId: string,
    @Body({ schema: photoTagSchema }) { box }: PhotoTag,
  ): Promise<PlantPhotoDto> {
    return this.plantPhotosService.tagPhoto({ userId: user.id, plantId, photoId }, box);
  }

  @Delete(':photoId')
  @EmptyResponse()
  untagPhoto(
    @CurrentUser() user: User,
    @IdParam() plantId: string,
    @IdParam('photoId') photoId: string,
  ): Promise<void> {
    return this.plantPhotosService.untagPhoto({ userId: user.id, plantId, photoId });
  }
}
