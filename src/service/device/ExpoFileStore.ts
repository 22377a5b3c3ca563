import { Directory, File } from 'expo-file-system';
import type { DownloadRequest, FileStore, StoredFile } from './types';

const PARTIAL_SUFFIX = '.partial';

export class ExpoFileStore implements FileStore {
  constructor(private readonly rootDirectory: Directory) {}

  async findUri(path: string): Promise<string | null> {
    const file = this.getFile(path);
    return file.exists ? file.uri : null;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await new File(sourceUri).move(this.prepareFile(path), { overwrite: true });
  }

  async downloadFile({ url, headers }: DownloadRequest, path: string): Promise<string> {
    // Android streams into the destination, so a failed download would leave half a file there.
    const partialFile = this.prepareFile(path + PARTIAL_SUFFIX);
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
    await this.importFile(partialFile.uri, path);
    return this.getFile(path).uri;
  }

  async createUploadPart(uri: string): Promise<Blob> {
    // React Native's XMLHttpRequest streams a part of this shape. The server detects the real type.
    return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  }

  async readText(path: string): Promise<string | null> {
    const file = this.getFile(path);
    return file.exists ? file.text() : null;
  }

  async writeText(path: string, text: string): Promise<void> {
    const partialFile = this.prepareFile(path + PARTIAL_SUFFIX);
    partialFile.write(text);
    await this.importFile(partialFile.uri, path);
  }

  async listFiles(directoryPath: string): Promise<StoredFile[]> {
    const directory = new Directory(this.rootDirectory, directoryPath);
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        modifiedAtMs: file.lastModified ?? 0,
      }));
  }

  async deleteFile(path: string): Promise<void> {
    const file = this.getFile(path);
    if (file.exists) file.delete();
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    const directory = new Directory(this.rootDirectory, directoryPath);
    if (directory.exists) directory.delete();
  }

  private getFile(path: string): File {
    return new File(this.rootDirectory, path);
  }

  private prepareFile(path: string): File {
    const file = this.getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }
}
