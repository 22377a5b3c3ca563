import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppConfig } from './config/app-config.js';
import { JsonLogger } from './logging/json-logger.js';

/** Ring's webhook signature covers the raw body. */
export const APP_OPTIONS: NestApplicationOptions = { rawBody: true, bufferLogs: true };

/** The HTTP set-up that every entry point shares. */
export function configureApp(app: NestExpressApplication): void {
  const config = app.get(AppConfig);
  const logger = new JsonLogger(config.logLevel);
  app.useLogger(logger);
  app.use(logger.createRequestMiddleware());
  app.useSecurityHeaders();
  app.set('trust proxy', config.trustedProxyCount);
}
