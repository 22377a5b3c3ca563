import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { parseAppConfig } from './config/app-config.js';
import { exitWithError } from './config/startup-error.js';
import { APP_OPTIONS, configureApp } from './configure-app.js';
import { migrateDatabase } from './database/migrate-database.js';
import { runServer } from './run-server.js';

async function main(): Promise<void> {
  const config = parseAppConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config),
    APP_OPTIONS,
  );
  configureApp(app);
  await runServer(app);
}

main().catch(exitWithError);
