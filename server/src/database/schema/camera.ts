import { isNotNull } from 'drizzle-orm';
import { date, index, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns.js';
import { photos } from './photos.js';
import { users } from './users.js';
import { zones } from './zones.js';

/** The API adds `expired`, which it derives from the link's account. */
export const captureStatusEnum = pgEnum('capture_status', ['active', 'error']);

export const captureFailureEnum = pgEnum('capture_failure', [
  'offline',
  'encrypted',
  'no_recent_image',
  'removed',
  'not_permitted',
  'invalid_image',
  'unavailable',
  'expired',
]);

/** Tokens that Ring has issued, until a user claims them on the link page. */
export const unclaimedCameraAccounts = pgTable('unclaimed_camera_accounts', {
  ringAccountId: text().primaryKey(),
  encryptedTokens: text().notNull(),
  createdAt: instantColumn().notNull(),
});

export const cameraAccounts = pgTable(
  'camera_accounts',
  {
    /** The API's `tokenRef`. */
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    ringAccountId: text().notNull(),
    /** Null when the account has expired. */
    encryptedTokens: text(),
    refreshedAt: instantColumn().notNull(),
    /** Ring refuses requests for media older than the user's consent. */
    linkedAt: instantColumn().notNull(),
  },
  (table) => [index('camera_accounts_ring_account_index').on(table.ringAccountId)],
);

export const cameraLinks = pgTable(
  'camera_links',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    accountId: uuid()
      .notNull()
      .references(() => cameraAccounts.id, { onDelete: 'cascade' }),
    deviceId: text().notNull(),
    deviceName: text().notNull(),
    zoneId: uuid()
      .unique()
      .references(() => zones.id, { onDelete: 'set null' }),
    /** HH:mm in `timeZone`. */
    captureTime: text().notNull(),
    timeZone: text().notNull(),
    /** The local date whose photo the next attempt fetches. */
    captureDate: date().notNull(),
    nextAttemptAt: instantColumn().notNull(),
    /** Set while a worker runs the attempt. */
    leaseExpiresAt: instantColumn(),
    status: captureStatusEnum().notNull().default('active'),
    lastFailure: captureFailureEnum(),
    lastCaptureAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('camera_links_device_key').on(table.accountId, table.deviceId),
    index('camera_links_user_index').on(table.userId, table.createdAt, table.id),
    index('camera_links_due_index').on(table.nextAttemptAt).where(isNotNull(table.zoneId)),
  ],
);

/** The primary key allows one photo for each link and local date. */
export const cameraCaptures = pgTable(
  'camera_captures',
  {
    linkId: uuid()
      .notNull()
      .references(() => cameraLinks.id, { onDelete: 'cascade' }),
    localDate: date().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.linkId, table.localDate] }),
    index('camera_captures_photo_index').on(table.photoId),
  ],
);

/** Webhooks already handled; Ring may deliver one more than once. */
export const ringWebhookRequests = pgTable('ring_webhook_requests', {
  requestId: text().primaryKey(),
  receivedAt: instantColumn().notNull(),
});

export type CaptureFailure = (typeof captureFailureEnum.enumValues)[number];
export type UnclaimedCameraAccount = typeof unclaimedCameraAccounts.$inferSelect;
export type CameraAccount = typeof cameraAccounts.$inferSelect;
export type CameraLink = typeof cameraLinks.$inferSelect;
