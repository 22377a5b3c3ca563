import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import { parseAppConfig, type AppConfig } from '../src/config/app-config.js';
import { omitEmptyVariables, type Environment } from '../src/config/parse-settings.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/yardlapse';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

/** The process's variables, over those of server/.env if it exists. */
export function readEnvironment(): Environment {
  const fileContent = existsSync(ENV_FILE_URL) ? readFileSync(ENV_FILE_URL, 'utf8') : '';
  return { ...parseEnv(fileContent), ...process.env };
}

export function createDevelopmentConfig(environment: Environment): AppConfig {
  return parseAppConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../media', import.meta.url)),
    SMTP_URL: 'smtp://localhost:1025',
    MAIL_FROM: 'Yardlapse <yardlapse@example.com>',
    LOG_LEVEL: 'warn',
    ...omitEmptyVariables(environment),
  });
}
