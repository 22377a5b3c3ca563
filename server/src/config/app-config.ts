import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { parseSettings, type Environment } from './parse-settings.js';
import { parseRingConfig, type RingConfig } from './ring-config.js';

const BUNDLED_MODEL_DIRECTORY = fileURLToPath(new URL('../../models', import.meta.url));

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  // Job notifications keep three connections, and Ring token rotations up to six more.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(10).default(20),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PLANT_MODEL_DIRECTORY: z.string().default(BUNDLED_MODEL_DIRECTORY),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RUN_JOB_WORKERS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const directorySettingsSchema = z.object({
  MEDIA_DIRECTORY: z.string('is required unless S3_BUCKET is set'),
});

const s3SettingsSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export interface S3StorageConfig {
  kind: 's3';
  bucket: string;
  endpoint: string | undefined;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type StorageConfig = { kind: 'directory'; directory: string } | S3StorageConfig;

/** Validated settings. An abstract class, so that it is also an injection token. */
export abstract class AppConfig {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  /** Undefined listens on every interface. */
  abstract readonly host: string | undefined;
  abstract readonly port: number;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly plantModelDirectory: string;
  abstract readonly trustedProxyCount: number;
  abstract readonly runJobWorkers: boolean;
  abstract readonly logLevel: string;
  abstract readonly storage: StorageConfig;
  /** Null when cameras are not set up on this server. */
  abstract readonly ring: RingConfig | null;
}

function parseStorageConfig(environment: Environment): StorageConfig {
  if (environment.S3_BUCKET) return parseS3Config(environment);
  const settings = parseSettings(directorySettingsSchema, environment);
  return { kind: 'directory', directory: settings.MEDIA_DIRECTORY };
}

export function parseS3Config(environment: Environment): S3StorageConfig {
  const settings = parseSettings(s3SettingsSchema, environment);
  return {
    kind: 's3',
    bucket: settings.S3_BUCKET,
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  };
}

export function parseAppConfig(environment: Environment): AppConfig {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    plantModelDirectory: settings.PLANT_MODEL_DIRECTORY,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    runJobWorkers: settings.RUN_JOB_WORKERS,
    logLevel: settings.LOG_LEVEL,
    storage: parseStorageConfig(environment),
    ring: parseRingConfig(environment),
  };
}
