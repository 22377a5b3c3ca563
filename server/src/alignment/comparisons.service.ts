import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { PhotosService } from '../photos/photos.service.js';
import type { ComparisonAlignment, ComparisonQuery } from './comparisons.dto.js';
import { AlignmentService } from './alignment.service.js';
import { placePhotos } from './photo-placement.js';

@Injectable()
export class ComparisonsService {
  constructor(
    private readonly photosService: PhotosService,
    private readonly alignmentService: AlignmentService,
  ) {}

  async getAlignment(userId: string, query: ComparisonQuery): Promise<ComparisonAlignment> {
    const beforePhoto = await this.photosService.getPhoto(userId, query.beforePhotoId);
    const afterPhoto = await this.photosService.getPhoto(userId, query.afterPhotoId);
    if (beforePhoto.id === afterPhoto.id) {
      throw new ApiError(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'same_photo',
        'beforePhotoId and afterPhotoId must differ',
      );
    }
    if (beforePhoto.zoneId !== afterPhoto.zoneId) {
      throw new ApiError(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'different_zones',
        'beforePhotoId and afterPhotoId must belong to one zone',
      );
    }

    await this.alignmentService.ensureAligned(beforePhoto.id);
    await this.alignmentService.ensureAligned(afterPhoto.id);
    const alignments = await this.alignmentService.getAlignments([beforePhoto.id, afterPhoto.id]);
    const aspectRatio = afterPhoto.width / afterPhoto.height;
    const [before, after] = placePhotos(
      [beforePhoto, afterPhoto].map((photo) => ({ ...photo, alignment: alignments.get(photo.id) })),
      aspectRatio,
    );
    return { isAligned: after.isAligned, aspectRatio, before, after };
  }
}
