import { updateCareTask } from '../api/care.service';
import { scorePlant } from '../api/health.service';
import type { HttpClient } from '../api/HttpClient';
import { deletePhoto, uploadPhoto } from '../api/photos.service';
import { createPlant, tagPlant } from '../api/plants.service';
import { identifyPlant, resolveIdentification } from '../api/species.service';
import { getErrorStatus } from '../AppError';
import type { RequestKind, RequestOfKind, SyncRequest } from './operations';
import type { PhotoOutbox } from './PhotoOutbox';
import type { RequestSender } from './QueueProcessor';

/** Refusals that leave nothing to do: the record is gone, or the plant's history shows the reason. */
const FINAL_STATUSES_BY_KIND: Partial<Record<RequestKind, (number | undefined)[]>> = {
  deletePhoto: [404],
  resolveIdentification: [404],
  updateCareTask: [404],
  scorePlant: [404, 422],
};

export class ApiRequestSender implements RequestSender {
  constructor(
    private readonly http: HttpClient,
    private readonly outbox: PhotoOutbox,
  ) {}

  async sendRequest(request: SyncRequest): Promise<void> {
    try {
      await this.callApi(request);
    } catch (error) {
      if (!FINAL_STATUSES_BY_KIND[request.kind]?.includes(getErrorStatus(error))) throw error;
    }
  }

  async releaseResources(request: SyncRequest): Promise<void> {
    if (request.kind === 'uploadPhoto') await this.outbox.deleteFile(request.photoId);
  }

  private callApi(request: SyncRequest): Promise<unknown> {
    const { http } = this;
    switch (request.kind) {
      case 'uploadPhoto':
        return this.sendPhoto(request);
      case 'deletePhoto':
        return deletePhoto(http, request.photoId);
      case 'identifyPlant':
        return identifyPlant(http, {
          id: request.identificationId,
          photoId: request.photoId,
          box: request.box,
        });
      case 'resolveIdentification':
        return resolveIdentification(http, request.identificationId, request.chosenIndex);
      case 'createPlant':
        return createPlant(http, {
          id: request.plantId,
          zoneId: request.zoneId,
          speciesId: request.speciesId,
          commonName: request.commonName,
        });
      case 'tagPlant':
        return tagPlant(http, request.plantId, request.photoId, request.box);
      case 'scorePlant':
        return scorePlant(http, { plantId: request.plantId, photoId: request.photoId });
      case 'updateCareTask':
        return updateCareTask(http, request.taskId, {
          state: request.state,
          completedAt: request.completedAt,
        });
    }
  }

  private async sendPhoto({
    photoId,
    zoneId,
    takenAt,
    dateSource,
  }: RequestOfKind<'uploadPhoto'>): Promise<void> {
    await uploadPhoto(this.http, {
      id: photoId,
      zoneId,
      takenAt: dateSource === 'request' ? takenAt : undefined,
      file: await this.outbox.createUploadPart(photoId),
    });
  }
}
