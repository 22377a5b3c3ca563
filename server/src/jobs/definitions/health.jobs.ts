import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export interface ScorePhotoPayload {
  userId: string;
  plantId: string;
  photoId: string;
}

export interface ScoreCameraPhotoPayload {
  userId: string;
  photoId: string;
  /** The same camera's previous snapshot. */
  previousPhotoId: string | null;
}

/** Follows a new tag or a changed box. */
export const scorePhotoJob: JobDefinition<ScorePhotoPayload> = {
  name: 'score-photo',
  pool: 'analysis',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};

/** Carries the boxes of a camera's earlier snapshots over to a new one, and has them scored. */
export const scoreCameraPhotoJob: JobDefinition<ScoreCameraPhotoPayload> = {
  name: 'score-camera-photo',
  pool: 'analysis',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};

/** Follows a change in the order of a plant's photos: one was deleted, untagged or re-dated. */
export const reconcileScoresJob: JobDefinition<{ userId: string; plantId: string }> = {
  name: 'reconcile-scores',
  pool: 'analysis',
  timeoutMs: 2 * MINUTE_MS,
  maxAttempts: 10,
};
