import { MINUTE_MS } from '../../clock/durations.js';
import type { JobDefinition } from '../job-definition.js';

export type AlertSource = 'score' | 'weather';

export interface PushContent {
  title: string;
  body: string;
  /** The app opens this plant, or Alerts when there is none. */
  data: { plantId?: string };
}

export interface ReceiptCheck {
  userId: string;
  tickets: { id: string; token: string }[];
  /** ISO 8601. Expo has discarded the receipts by then. */
  expiresAt: string;
}

/** Follows a plant's creation, or a change of its status, zone, species or needs. */
export const refreshPlantCareJob: JobDefinition<{ userId: string; plantId: string }> = {
  name: 'refresh-plant-care',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 10,
};

/** Follows a change of a zone's location or type. */
export const refreshZoneCareJob: JobDefinition<{ userId: string; zoneId: string }> = {
  name: 'refresh-zone-care',
  pool: 'io',
  timeoutMs: 5 * MINUTE_MS,
  maxAttempts: 10,
};

/** Enqueues `refreshGardenCareJob` for each user whose day has begun. */
export const scheduleDailyCareJob: JobDefinition = {
  name: 'schedule-daily-care',
  pool: 'io',
  timeoutMs: 10 * MINUTE_MS,
  maxAttempts: 3,
  schedule: '5 * * * *',
};

/** The daily refresh of one user's plants; the only job that raises weather alerts. */
export const refreshGardenCareJob: JobDefinition<{ userId: string }> = {
  name: 'refresh-garden-care',
  pool: 'io',
  timeoutMs: 10 * MINUTE_MS,
  maxAttempts: 5,
};

/** Combines a user's new alerts into pushes. */
export const pushAlertsJob: JobDefinition<{ userId: string; source: AlertSource }> = {
  name: 'push-alerts',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 8,
};

export const sendPushJob: JobDefinition<{ userId: string; content: PushContent }> = {
  name: 'send-push',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  // The backoff spans half an hour, so a retry does not carry a daytime push into the night.
  maxAttempts: 8,
};

export const checkPushReceiptsJob: JobDefinition<ReceiptCheck> = {
  name: 'check-push-receipts',
  pool: 'io',
  timeoutMs: MINUTE_MS,
  maxAttempts: 10,
};
