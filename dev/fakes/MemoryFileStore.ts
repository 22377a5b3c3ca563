import type { DownloadRequest, FileStore, StoredFile } from '@/service/device/types';

/** An imported or downloaded file holds its source's address. Every upload sends `uploadContent`. */
export class MemoryFileStore implements FileStore {
  readonly textByPath = new Map<string, string>();
  isFull = false;

  constructor(private readonly uploadContent = new Blob(['photo'])) {}

  async findUri(path: string): Promise<string | null> {
    return this.textByPath.has(path) ? `file:///${path}` : null;
  }

  importFile(sourceUri: string, path: string): Promise<void> {
    return this.writeText(path, sourceUri);
  }

  async downloadFile({ url }: DownloadRequest, path: string): Promise<string> {
    await this.writeText(path, url);
    return `file:///${path}`;
  }

  async createUploadPart(): Promise<Blob> {
    return this.uploadContent;
  }

  async readText(path: string): Promise<string | null> {
    return this.textByPath.get(path) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    if (this.isFull) throw new Error('no space left on device');
    this.textByPath.set(path, text);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    return [...this.textByPath]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, text], index) => ({
        name: path.slice(directoryPath.length + 1),
        sizeBytes: text.length,
        modifiedAtMs: index,
      }));
  }

  async deleteFile(path: string): Promise<void> {
    this.textByPath.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const { name } of await this.listFiles(directoryPath))
      this.textByPath.delete(`${directoryPath}/${name}`);
  }
}
