import { constants } from 'node:fs';
import { access, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { MediaStorage, type ByteRange } from './media-storage.js';

const PARTIAL_SUFFIX = '.partial';

export class DirectoryMediaStorage extends MediaStorage {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    const filePath = this.getPath(key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath + PARTIAL_SUFFIX, content, { flush: true });
    await rename(filePath + PARTIAL_SUFFIX, filePath);
    await syncDirectory(path.dirname(filePath));
  }

  readFile(key: string): Promise<Buffer> {
    return readFile(this.getPath(key));
  }

  async openStream(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.getPath(key));
    return file.createReadStream(range);
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key) + PARTIAL_SUFFIX, { force: true });
    await rm(this.getPath(key), { force: true });
  }

  async checkAccess(): Promise<void> {
    await mkdir(this.rootDirectory, { recursive: true });
    await access(this.rootDirectory, constants.R_OK | constants.W_OK);
  }

  private getPath(key: string): string {
    return path.join(this.rootDirectory, key);
  }
}

/** A rename survives a power failure only once its directory has been flushed. */
async function syncDirectory(directoryPath: string): Promise<void> {
  const directory = await open(directoryPath);
  await directory.sync().finally(() => directory.close());
}
