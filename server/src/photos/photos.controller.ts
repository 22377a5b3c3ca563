import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Patch,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import type { User } from '../database/schema/users.js';
import { FileUpload, UploadedBytes } from '../http/file-upload.js';
import {
  MediaResponse,
  mediaSizeQuerySchema,
  type MediaSizeQuery,
} from '../http/media-response.js';
import type { Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import {
  photoChangesSchema,
  photoDetailSchema,
  photoListQuerySchema,
  photoPageSchema,
  photoSchema,
  photoUploadSchema,
  toPhotoDto,
  type PhotoChanges,
  type PhotoDetailDto,
  type PhotoDto,
  type PhotoListQuery,
  type PhotoUpload,
} from './photos.dto.js';
import { PhotosService } from './photos.service.js';

@Controller()
export class PhotosController {
  constructor(private readonly photosService: PhotosService) {}

  @Get('zones/:id/photos')
  @JsonResponse(photoPageSchema)
  listZonePhotos(
    @CurrentUser() user: User,
    @IdParam() zoneId: string,
    @Query({ schema: photoListQuerySchema }) query: PhotoListQuery,
  ): Promise<Page<PhotoDto>> {
    return this.photosService.listPhotos(user.id, zoneId, query);
  }

  @Post('photos')
  @UserRateLimit({ name: 'photo-uploads', maxPerHour: 5000 })
  @FileUpload()
  @JsonResponse(photoSchema, HttpStatus.CREATED)
  async uploadPhoto(
    @CurrentUser() user: User,
    @Body({ schema: photoUploadSchema }) upload: PhotoUpload,
    @UploadedBytes() bytes: Buffer,
  ): Promise<PhotoDto> {
    return toPhotoDto(await this.photosService.createPhoto(user, upload, bytes));
  }

  @Get('photos/:id')
  @JsonResponse(photoDetailSchema)
  getPhoto(@CurrentUser() user: User, @IdParam() photoId: string): Promise<PhotoDetailDto> {
    return this.photosService.getPhotoDetail(user.id, photoId);
  }

  @Get('photos/:id/content')
  @MediaResponse('image/jpeg')
  async getPhotoContent(
    @CurrentUser() user: User,
    @IdParam() photoId: string,
    @Query({ schema: mediaSizeQuerySchema }) { size }: MediaSizeQuery,
  ): Promise<StreamableFile> {
    const content = await this.photosService.readContent(user.id, photoId, size);
    return new StreamableFile(content, { type: 'image/jpeg' });
  }

  @Patch('photos/:id')
  @JsonResponse(photoDetailSchema)
  updatePhoto(
    @CurrentUser() user: User,
    @IdParam() photoId: string,
    @Body({ schema: photoChangesSchema }) changes: PhotoChanges,
  ): Promise<PhotoDetailDto> {
    return this.photosService.updatePhoto(user, photoId, changes);
  }

  @Delete('photos/:id')
  @EmptyResponse()
  deletePhoto(@CurrentUser() user: User, @IdParam() photoId: string): Promise<void> {
    return this.photosService.deletePhoto(user.id, photoId);
  }
}
