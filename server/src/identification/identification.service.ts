import { HttpStatus, Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Clock } from '../clock/clock.js';
import type { PageRequest } from '../database/keyset.js';
import type { Candidate, Identification } from '../database/schema/identifications.js';
import { ApiError, NotFoundError } from '../http/api-error.js';
import type { Box } from '../http/field-schemas.js';
import { toPage, type Page } from '../http/pagination.js';
import { PhotosService } from '../photos/photos.service.js';
import { decodeBox, limitAspectRatio } from '../plant-model/box-pixels.js';
import { PlantClassifier } from '../plant-model/plant-classifier.js';
import { SpeciesService } from '../species/species.service.js';
import { buildCandidates, isConfidentEnough } from './candidate-rules.js';
import {
  toIdentificationDto,
  type IdentificationChoice,
  type IdentificationDto,
  type IdentifyRequest,
} from './identification.dto.js';
import { IdentificationRepository } from './identification.repository.js';

@Injectable()
export class IdentificationService {
  constructor(
    private readonly repository: IdentificationRepository,
    private readonly photosService: PhotosService,
    private readonly speciesService: SpeciesService,
    private readonly classifier: PlantClassifier,
    private readonly clock: Clock,
  ) {}

  /** Idempotent on `request.id`. No candidates means that the plant was not recognised. */
  async identifyPlant(userId: string, request: IdentifyRequest): Promise<Candidate[]> {
    const { id = randomUUID(), photoId, box } = request;
    const existingRow = await this.repository.findIdentification(userId, id);
    if (existingRow) return existingRow.candidates;

    const photoBytes = await this.photosService.readContent(userId, photoId, 'full');
    const insertedRow = await this.repository.insertIdentification({
      id,
      userId,
      photoId,
      boxX: box.x,
      boxY: box.y,
      boxW: box.width,
      boxH: box.height,
      candidates: await this.findCandidates(photoBytes, box),
      createdAt: this.clock.now(),
    });
    // A concurrent retry of the same request may have committed first.
    return (insertedRow ?? (await this.getIdentification(userId, id))).candidates;
  }

  async listIdentifications(
    userId: string,
    photoId: string,
    request: PageRequest,
  ): Promise<Page<IdentificationDto>> {
    const photo = await this.photosService.getPhoto(userId, photoId);
    const rows = await this.repository.listIdentifications(photo, request);
    const page = toPage(rows, request, (row) => ({ time: row.createdAt, id: row.id }));
    return { ...page, items: page.items.map(toIdentificationDto) };
  }

  async recordChoice(
    userId: string,
    identificationId: string,
    { chosenIndex }: IdentificationChoice,
  ): Promise<IdentificationDto> {
    const identification = await this.getIdentification(userId, identificationId);
    const candidateCount = identification.candidates.length;
    if (chosenIndex !== null && chosenIndex >= candidateCount) {
      throw new ApiError(
        HttpStatus.UNPROCESSABLE_ENTITY,
        'chosen_index_out_of_range',
        `chosenIndex must be null or less than ${candidateCount}, received ${chosenIndex}`,
      );
    }
    const changes = { chosenIndex, isResolved: true };
    await this.repository.updateIdentification(identification, changes);
    return toIdentificationDto({ ...identification, ...changes });
  }

  private async getIdentification(
    userId: string,
    identificationId: string,
  ): Promise<Identification> {
    const identification = await this.repository.findIdentification(userId, identificationId);
    if (!identification) throw new NotFoundError('identification', identificationId);
    return identification;
  }

  private async findCandidates(photoBytes: Buffer, box: Box): Promise<Candidate[]> {
    const image = await limitAspectRatio(await decodeBox(photoBytes, box));
    const classification = await this.classifier.classifyImage(image);
    const predictions = classification.predictions.filter(isConfidentEnough);
    const speciesByName = await this.speciesService.findByScientificNames(
      predictions.map((prediction) => prediction.scientificName),
    );
    return buildCandidates(predictions, speciesByName);
  }
}
