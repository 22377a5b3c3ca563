import { getErrorCode } from '../AppError';
import type { DeviceServices, PickedPhoto } from '../device/types';
import type { PhotoOutbox } from '../sync/PhotoOutbox';
import {
  getUnsupportedTypeName,
  prepareCapturedPhoto,
  preparePickedPhoto,
  type PreparedPhoto,
} from './preparePhoto';

export type ImportOutcome = { fileName: string | null } & (
  | { kind: 'added' | 'undated'; photoId: string }
  | { kind: 'unsupported'; typeName: string }
  | { kind: 'failed'; errorCode: string }
);

/** Turns captured and picked photos into queued uploads. */
export class PhotoImporter {
  constructor(
    private readonly services: Pick<DeviceServices, 'photoSource' | 'system'>,
    private readonly outbox: PhotoOutbox,
  ) {}

  /** Returns the new photo's ID. */
  async addCapturedPhoto(zoneId: string, uri: string): Promise<string> {
    return this.enqueueUpload(zoneId, await prepareCapturedPhoto(uri, this.services.photoSource));
  }

  /** Never rejects, so that one bad file does not stop an import. */
  async addPickedPhoto(zoneId: string, photo: PickedPhoto): Promise<ImportOutcome> {
    const { fileName } = photo;
    const typeName = getUnsupportedTypeName(photo);
    if (typeName) return { kind: 'unsupported', fileName, typeName };
    try {
      const prepared = await preparePickedPhoto(photo, this.services.photoSource);
      const photoId = await this.enqueueUpload(zoneId, prepared);
      return { kind: prepared.dateSource === 'none' ? 'undated' : 'added', fileName, photoId };
    } catch (error) {
      return { kind: 'failed', fileName, errorCode: getErrorCode(error) };
    }
  }

  private async enqueueUpload(
    zoneId: string,
    { uri, width, height, takenAt, dateSource }: PreparedPhoto,
  ): Promise<string> {
    const photoId = this.services.system.generateId();
    await this.outbox.addPhoto(uri, {
      kind: 'uploadPhoto',
      zoneId,
      photoId,
      width,
      height,
      takenAt,
      dateSource,
    });
    return photoId;
  }
}
