import { HttpStatus, Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { Artefact } from '../database/schema/artefacts.js';
import { ApiError } from '../http/api-error.js';
import { ImagingService } from '../imaging/imaging.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { ZonesService } from '../zones/zones.service.js';
import type { ComparisonUpload } from './artefacts.dto.js';
import { ArtefactsRepository } from './artefacts.repository.js';
import { ArtefactsService } from './artefacts.service.js';

type ComparisonSubject = Pick<Artefact, 'zoneId' | 'fromDate' | 'toDate'>;

@Injectable()
export class ComparisonsService {
  constructor(
    private readonly repository: ArtefactsRepository,
    private readonly artefactsService: ArtefactsService,
    private readonly photosService: PhotosService,
    private readonly zonesService: ZonesService,
    private readonly imaging: ImagingService,
  ) {}

  /** Idempotent on `upload.id`. */
  async saveComparison(userId: string, upload: ComparisonUpload, bytes: Buffer): Promise<Artefact> {
    const { id = randomUUID() } = upload;
    const existingArtefact = await this.repository.findArtefact(userId, id);
    if (existingArtefact) return existingArtefact;

    const subject = await this.resolveSubject(userId, upload);
    const { content, thumbnail, width, height } = await this.imaging.normalizeImage(bytes);
    const insertedArtefact = await this.artefactsService.storeArtefact({
      id,
      userId,
      kind: 'comparison',
      ...subject,
      content,
      thumbnail,
      width,
      height,
    });
    // A concurrent retry of the same upload may have committed first.
    return insertedArtefact ?? this.artefactsService.getArtefact(userId, id);
  }

  private async resolveSubject(
    userId: string,
    { beforePhotoId, afterPhotoId, zoneId, fromDate, toDate }: ComparisonUpload,
  ): Promise<ComparisonSubject> {
    if (zoneId) await this.zonesService.getZone(userId, zoneId);
    if (beforePhotoId && afterPhotoId) {
      return this.getSubjectOfPhotos(userId, beforePhotoId, afterPhotoId);
    }
    if (!beforePhotoId && !afterPhotoId && zoneId && fromDate && toDate) {
      return { zoneId, fromDate, toDate };
    }
    throw new ApiError(
      HttpStatus.BAD_REQUEST,
      'validation_failed',
      'either beforePhotoId and afterPhotoId, or zoneId, fromDate and toDate are required',
    );
  }

  private async getSubjectOfPhotos(
    userId: string,
    beforePhotoId: string,
    afterPhotoId: string,
  ): Promise<ComparisonSubject> {
    const before = await this.photosService.getPhoto(userId, beforePhotoId);
    const after = await this.photosService.getPhoto(userId, afterPhotoId);
    if (before.id === after.id || before.zoneId !== after.zoneId) {
      throw new ApiError(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'invalid_comparison',
        'beforePhotoId and afterPhotoId must be different photos of one zone',
      );
    }
    const [fromDate, toDate] = [before.localDate, after.localDate].sort();
    return { zoneId: before.zoneId, fromDate, toDate };
  }
}
