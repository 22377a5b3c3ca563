import { fileURLToPath } from 'node:url';
import { parseAppConfig, type AppConfig } from '../src/config/app-config.js';
import type { Environment } from '../src/config/parse-settings.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/yardlapse';

export function createDevelopmentConfig(environment: Environment): AppConfig {
  return parseAppConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../media', import.meta.url)),
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Yardlapse <yardlapse@example.com>',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
