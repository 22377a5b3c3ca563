import { Module } from '@nestjs/common';
import { AppConfig } from '../config/app-config.js';
import { DirectoryMediaStorage } from './directory-media-storage.js';
import { MediaFilesService } from './media-files.service.js';
import { MediaStorage } from './media-storage.js';
import { PendingFileDeletionsRepository } from './pending-file-deletions.repository.js';
import { S3MediaStorage } from './s3-media-storage.js';

function createMediaStorage({ storage }: AppConfig): MediaStorage {
  return storage.kind === 's3'
    ? new S3MediaStorage(storage)
    : new DirectoryMediaStorage(storage.directory);
}

@Module({
  providers: [
    { provide: MediaStorage, useFactory: createMediaStorage, inject: [AppConfig] },
    MediaFilesService,
    PendingFileDeletionsRepository,
  ],
  exports: [MediaStorage, MediaFilesService],
})
export class MediaStorageModule {}
