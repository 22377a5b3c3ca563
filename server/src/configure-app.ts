import type { NestApplicationOptions } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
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
  app.use(disableCaching);
  app.set('trust proxy', config.trustedProxyCount);
}

/** A phone's HTTP cache would keep a user's records after sign-out. Media routes override this. */
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
