import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Query,
  Res,
  StreamableFile,
} from '@nestjs/common';
import { ApiPartialContentResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { PageRequest } from '../database/keyset.js';
import type { Artefact } from '../database/schema/artefacts.js';
import type { User } from '../database/schema/users.js';
import { FileUpload, UploadedBytes } from '../http/file-upload.js';
import {
  MediaResponse,
  mediaSizeQuerySchema,
  type MediaSizeQuery,
} from '../http/media-response.js';
import { pageQuerySchema, type Page } from '../http/pagination.js';
import { EmptyResponse, IdParam, JsonResponse } from '../http/route.decorators.js';
import { CurrentUser } from '../http/session.decorators.js';
import { UserRateLimit } from '../rate-limits/user-rate-limit.guard.js';
import {
  artefactPageSchema,
  artefactSchema,
  comparisonUploadSchema,
  type ComparisonUpload,
} from './artefacts.dto.js';
import { ArtefactsService } from './artefacts.service.js';
import { ComparisonsService } from './comparisons.service.js';
import { streamFileRange } from './range-response.js';

@Controller()
export class ArtefactsController {
  constructor(
    private readonly artefactsService: ArtefactsService,
    private readonly comparisonsService: ComparisonsService,
  ) {}

  @Get('zones/:id/artefacts')
  @JsonResponse(artefactPageSchema)
  listZoneArtefacts(
    @CurrentUser() user: User,
    @IdParam() zoneId: string,
    @Query({ schema: pageQuerySchema }) page: PageRequest,
  ): Promise<Page<Artefact>> {
    return this.artefactsService.listArtefacts(user.id, zoneId, page);
  }

  @Post('artefacts')
  @UserRateLimit({ name: 'artefact-uploads', maxPerHour: 500 })
  @FileUpload()
  @JsonResponse(artefactSchema, HttpStatus.CREATED)
  uploadComparison(
    @CurrentUser() user: User,
    @Body({ schema: comparisonUploadSchema }) upload: ComparisonUpload,
    @UploadedBytes() bytes: Buffer,
  ): Promise<Artefact> {
    return this.comparisonsService.saveComparison(user.id, upload, bytes);
  }

  @Get('artefacts/:id')
  @JsonResponse(artefactSchema)
  getArtefact(@CurrentUser() user: User, @IdParam() artefactId: string): Promise<Artefact> {
    return this.artefactsService.getArtefact(user.id, artefactId);
  }

  @Get('artefacts/:id/content')
  @MediaResponse('video/mp4', 'image/jpeg')
  @ApiPartialContentResponse({ description: 'The requested range of the full-size file' })
  async getArtefactContent(
    @CurrentUser() user: User,
    @IdParam() artefactId: string,
    @Query({ schema: mediaSizeQuerySchema }) { size }: MediaSizeQuery,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    if (size === 'thumbnail') {
      const thumbnail = await this.artefactsService.readThumbnail(user.id, artefactId);
      return new StreamableFile(thumbnail, { type: 'image/jpeg' });
    }
    return streamFileRange(await this.artefactsService.getFile(user.id, artefactId), response);
  }

  @Delete('artefacts/:id')
  @EmptyResponse()
  deleteArtefact(@CurrentUser() user: User, @IdParam() artefactId: string): Promise<void> {
    return this.artefactsService.deleteArtefact(user.id, artefactId);
  }
}
