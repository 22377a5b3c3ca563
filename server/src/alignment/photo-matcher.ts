import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { MINUTE_MS } from '../clock/durations.js';
import type { Photo } from '../database/schema/photos.js';
import { getWorkerUrl } from '../imaging/worker-url.js';
import { WORKER_COUNT_BY_POOL } from '../jobs/job-definition.js';
import { MediaStorage } from '../media-storage/media-storage.js';
import type { FeaturePair, Features, FeatureSource } from './feature-matching.worker.js';
import type { SimilarityTransform } from './similarity-transform.js';

/** About 100 kB each. In an import, each photo is matched again as the next one's neighbour. */
const MAX_CACHED_PHOTOS = 64;

export type MatchablePhoto = Pick<Photo, 'fileKey' | 'source'>;

/** Matches stored photos with OpenCV, in worker threads. */
@Injectable()
export class PhotoMatcher implements OnApplicationShutdown {
  private readonly featureCache = new LRUCache<string, Features>({ max: MAX_CACHED_PHOTOS });
  private readonly workers = new Piscina<FeatureSource | FeaturePair, unknown>({
    filename: getWorkerUrl('feature-matching.worker', import.meta.url),
    minThreads: 0,
    maxThreads: WORKER_COUNT_BY_POOL.analysis,
    idleTimeout: MINUTE_MS,
  });

  constructor(private readonly storage: MediaStorage) {}

  async onApplicationShutdown(): Promise<void> {
    await this.workers.destroy();
  }

  /** Returns the transform from `source` to `target`, or null when they show different views. */
  async matchPhotos(
    source: MatchablePhoto,
    target: MatchablePhoto,
  ): Promise<SimilarityTransform | null> {
    const pair = { source: await this.getFeatures(source), target: await this.getFeatures(target) };
    return (await this.workers.run(pair, { name: 'matchFeatures' })) as SimilarityTransform | null;
  }

  private async getFeatures({ fileKey, source }: MatchablePhoto): Promise<Features> {
    const cachedFeatures = this.featureCache.get(fileKey);
    if (cachedFeatures) return cachedFeatures;

    const task = { image: await this.storage.readFile(fileKey), hasWatermark: source === 'camera' };
    const features = (await this.workers.run(task, { name: 'extractFeatures' })) as Features;
    this.featureCache.set(fileKey, features);
    return features;
  }
}
