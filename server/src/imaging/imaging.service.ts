import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { MINUTE_MS } from '../clock/durations.js';
import { readExifTime } from './exif-time.js';
import type { HeicConversion } from './heic.worker.js';
import { isHeifTruncated } from './heif-container.js';
import {
  CorruptImageError,
  TooManyPixelsError,
  UnsupportedImageTypeError,
} from './image-errors.js';
import { createRenditions, type Renditions } from './renditions.js';
import { getWorkerUrl } from './worker-url.js';

const MAX_PIXEL_COUNT = 100_000_000;
/** Bounds memory, and leaves cores and libuv's four threads available for other requests. */
const MAX_CONCURRENT_DECODES = Math.min(3, Math.ceil(availableParallelism() / 2));

export interface NormalizedImage extends Renditions {
  exifTime: string | null;
}

@Injectable()
export class ImagingService implements OnApplicationShutdown {
  private readonly limitDecodes = pLimit(MAX_CONCURRENT_DECODES);
  private readonly heicWorkers = new Piscina<HeicConversion, Uint8Array>({
    filename: getWorkerUrl('heic.worker', import.meta.url),
    minThreads: 0,
    maxThreads: MAX_CONCURRENT_DECODES,
    idleTimeout: MINUTE_MS,
    // Lets other requests go first. Only Linux sets the priority of a thread, not of the process.
    niceIncrement: process.platform === 'linux' ? 5 : 0,
  });

  async onApplicationShutdown(): Promise<void> {
    await this.heicWorkers.destroy();
  }

  /** Validates an upload by its content, and converts it to the stored renditions. */
  async normalizeImage(bytes: Buffer): Promise<NormalizedImage> {
    const format = await detectFormat(bytes);
    if (format === 'heic' && isHeifTruncated(bytes)) {
      throw new CorruptImageError(`HEIC file is truncated at ${bytes.length} bytes`);
    }
    const metadata = await sharp(bytes, { failOn: 'truncated', limitInputPixels: false })
      .metadata()
      .catch(rejectAsCorrupt);
    const pixelCount = metadata.width * metadata.height;
    if (pixelCount > MAX_PIXEL_COUNT) throw new TooManyPixelsError(pixelCount, MAX_PIXEL_COUNT);

    const renditions = await this.limitDecodes(async () => {
      if (format === 'jpeg') return createRenditions(bytes);
      const { pagePrimary: primaryIndex = 0, icc: iccProfile } = metadata;
      return createRenditions(await this.heicWorkers.run({ bytes, primaryIndex, iccProfile }));
    }).catch(rejectAsCorrupt);
    return { ...renditions, exifTime: readExifTime(metadata.exif) };
  }
}

async function detectFormat(bytes: Buffer): Promise<'jpeg' | 'heic'> {
  if (bytes.length === 0) throw new CorruptImageError('file is empty');
  const fileType = await fileTypeFromBuffer(bytes).catch(rejectAsCorrupt);
  if (fileType?.ext === 'jpg') return 'jpeg';
  if (fileType?.ext === 'heic') return 'heic';
  throw new UnsupportedImageTypeError(fileType?.mime);
}

function rejectAsCorrupt(cause: unknown): never {
  throw new CorruptImageError('file is truncated or corrupt and cannot be decoded', cause);
}
