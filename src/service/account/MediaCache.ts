import pLimit from 'p-limit';
import type { Artefact } from '@/types/api.generated';
import type { HttpClient } from '../api/HttpClient';
import { AppError } from '../AppError';
import type { DeviceServices, FileStore } from '../device/types';

const MAX_CONCURRENT_DOWNLOADS = 6;
const MAX_BYTES_PER_STORE = 300 * 1024 * 1024;

export interface MediaReference {
  kind: 'photo' | Artefact['kind'];
  id: string;
  size: 'thumbnail' | 'full';
}

/**
 * Downloaded photos and videos. The image library's own cache expires after a week on iOS, so
 * thumbnails are kept as documents; full-size files are left for the system to evict.
 */
export class MediaCache {
  private readonly limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  private readonly downloadByPath = new Map<string, Promise<string>>();

  constructor(
    private readonly stores: Pick<DeviceServices, 'documentStore' | 'cacheStore'>,
    private readonly http: HttpClient,
    private readonly directoryPath: string,
  ) {}

  /** A local URI. An aborted `signal` skips a download that has not started. */
  async getUri(media: MediaReference, signal?: AbortSignal): Promise<string> {
    const store = media.size === 'thumbnail' ? this.stores.documentStore : this.stores.cacheStore;
    const extension = media.kind === 'timelapse' && media.size === 'full' ? 'mp4' : 'jpg';
    const path = `${this.directoryPath}/${media.id}-${media.size}.${extension}`;
    return (
      (await store.findUri(path)) ??
      this.limitDownloads(() => {
        if (signal?.aborted) throw new AppError('cancelled', `download of ${path} was cancelled`);
        return this.downloadByPath.get(path) ?? this.startDownload(media, store, path);
      })
    );
  }

  /** Deletes the oldest files that exceed the size limit. */
  async evictOldFiles(): Promise<void> {
    for (const store of [this.stores.documentStore, this.stores.cacheStore]) {
      const files = await store.listFiles(this.directoryPath);
      let totalBytes = 0;
      for (const file of files.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs)) {
        totalBytes += file.sizeBytes;
        if (totalBytes > MAX_BYTES_PER_STORE)
          await store.deleteFile(`${this.directoryPath}/${file.name}`);
      }
    }
  }

  private startDownload(
    { kind, id, size }: MediaReference,
    store: FileStore,
    path: string,
  ): Promise<string> {
    const template = kind === 'photo' ? '/photos/{id}/content' : '/artefacts/{id}/content';
    const download = store
      .downloadFile(
        this.http.createDownloadRequest(template, { path: { id }, query: { size } }),
        path,
      )
      .catch((cause: unknown) => {
        throw new AppError('download_failed', `download of ${path} failed`, { cause });
      })
      .finally(() => this.downloadByPath.delete(path));
    this.downloadByPath.set(path, download);
    return download;
  }
}
