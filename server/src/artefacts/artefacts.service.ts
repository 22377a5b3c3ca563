import { Injectable } from '@nestjs/common';
import type { Readable } from 'node:stream';
import { Clock } from '../clock/clock.js';
import { Database, type Executor } from '../database/database.js';
import type { PageRequest } from '../database/keyset.js';
import type { Artefact, artefacts } from '../database/schema/artefacts.js';
import { NotFoundError } from '../http/api-error.js';
import { toPage, type Page } from '../http/pagination.js';
import { MediaFilesService } from '../media-storage/media-files.service.js';
import { MediaStorage, type ByteRange } from '../media-storage/media-storage.js';
import { ZonesService } from '../zones/zones.service.js';
import { ArtefactsRepository } from './artefacts.repository.js';

const FORMAT_BY_KIND = {
  timelapse: { extension: 'mp4', contentType: 'video/mp4' },
  comparison: { extension: 'jpg', contentType: 'image/jpeg' },
} as const;

export interface NewArtefact extends Omit<
  typeof artefacts.$inferInsert,
  'sizeBytes' | 'fileKey' | 'thumbnailKey' | 'createdAt'
> {
  content: Buffer;
  thumbnail: Buffer;
}

export interface ArtefactFile {
  contentType: string;
  sizeBytes: number;
  openStream: (range?: ByteRange) => Promise<Readable>;
}

@Injectable()
export class ArtefactsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ArtefactsRepository,
    private readonly zonesService: ZonesService,
    private readonly mediaFiles: MediaFilesService,
    private readonly storage: MediaStorage,
    private readonly clock: Clock,
  ) {}

  async getArtefact(userId: string, artefactId: string): Promise<Artefact> {
    const artefact = await this.repository.findArtefact(userId, artefactId);
    if (!artefact) throw new NotFoundError('artefact', artefactId);
    return artefact;
  }

  async listArtefacts(userId: string, zoneId: string, page: PageRequest): Promise<Page<Artefact>> {
    const zone = await this.zonesService.getZone(userId, zoneId);
    const rows = await this.repository.listArtefacts(zone, page);
    return toPage(rows, page, (artefact) => ({ time: artefact.createdAt, id: artefact.id }));
  }

  async readThumbnail(userId: string, artefactId: string): Promise<Buffer> {
    const artefact = await this.getArtefact(userId, artefactId);
    return this.storage.readFile(artefact.thumbnailKey);
  }

  async getFile(userId: string, artefactId: string): Promise<ArtefactFile> {
    const { kind, sizeBytes, fileKey } = await this.getArtefact(userId, artefactId);
    return {
      contentType: FORMAT_BY_KIND[kind].contentType,
      sizeBytes,
      openStream: (range) => this.storage.openStream(fileKey, range),
    };
  }

  /**
   * Returns undefined when an artefact with this ID exists. `onInsert` runs in the transaction that
   * inserts the row.
   */
  storeArtefact(
    { content, thumbnail, ...fields }: NewArtefact,
    onInsert?: (transaction: Executor, artefact: Artefact) => Promise<void>,
  ): Promise<Artefact | undefined> {
    const values = { ...fields, sizeBytes: content.length, createdAt: this.clock.now() };
    return this.mediaFiles.storeFiles(
      { content, thumbnail, extension: FORMAT_BY_KIND[fields.kind].extension },
      async (transaction, keys) => {
        const artefact = await this.repository.insertArtefact(transaction, { ...values, ...keys });
        if (artefact) await onInsert?.(transaction, artefact);
        return artefact;
      },
    );
  }

  async deleteArtefact(userId: string, artefactId: string): Promise<void> {
    const artefact = await this.getArtefact(userId, artefactId);
    await this.database.transaction(async (transaction) => {
      await this.repository.deleteArtefact(transaction, artefact);
      await this.mediaFiles.enqueueFileDeletion(transaction);
    });
  }
}
