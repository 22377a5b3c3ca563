import type { ValueProvider } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { AppModule } from '../src/app.module.js';
import type { AppConfig } from '../src/config/app-config.js';
import { APP_OPTIONS, configureApp } from '../src/configure-app.js';

/** The production application, with `overrides` in place of the providers that they name. */
export async function createApp(
  config: AppConfig,
  overrides: ValueProvider[],
): Promise<NestExpressApplication> {
  const builder = Test.createTestingModule({ imports: [AppModule.forRoot(config)] });
  for (const override of overrides) {
    builder.overrideProvider(override.provide).useValue(override.useValue);
  }
  const module = await builder.compile();
  const app = module.createNestApplication<NestExpressApplication>(APP_OPTIONS);
  configureApp(app);
  app.flushLogs();
  // The browser preview runs on another port. Phones need no CORS, so production has none.
  app.enableCors({ maxAge: 3600 });
  return app;
}
