import { createStore, del, delMany, entries, get, keys, set, type UseStore } from 'idb-keyval';
import type { DownloadRequest, FileStore, StoredFile } from '@/service/device/types';

export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}

export class IndexedDbFileStore implements FileStore {
  private readonly store: UseStore;
  private readonly objectUrlByPath = new Map<string, string>();

  constructor(databaseName: string) {
    this.store = createStore(databaseName, 'files');
  }

  async findUri(path: string): Promise<string | null> {
    const file = await get<File>(path, this.store);
    return file ? this.getObjectUrl(path, file) : null;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeFile(path, await fetchBlob(sourceUri));
  }

  async downloadFile({ url, headers }: DownloadRequest, path: string): Promise<string> {
    const blob = await fetchBlob(url, headers);
    await this.writeFile(path, blob);
    return this.getObjectUrl(path, blob);
  }

  createUploadPart(uri: string): Promise<Blob> {
    return fetchBlob(uri);
  }

  async readText(path: string): Promise<string | null> {
    return (await get<File>(path, this.store))?.text() ?? null;
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeFile(path, new Blob([text]));
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    return (await entries<string, File>(this.store))
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, file]) => ({
        name: path.slice(directoryPath.length + 1),
        sizeBytes: file.size,
        modifiedAtMs: file.lastModified,
      }));
  }

  deleteFile(path: string): Promise<void> {
    return del(path, this.store);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    const paths = (await keys<string>(this.store)).filter((path) =>
      path.startsWith(`${directoryPath}/`),
    );
    await delMany(paths, this.store);
  }

  private writeFile(path: string, blob: Blob): Promise<void> {
    return set(path, new File([blob], path, { type: blob.type }), this.store);
  }

  private getObjectUrl(path: string, blob: Blob): string {
    const objectUrl = this.objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    this.objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  }
}
