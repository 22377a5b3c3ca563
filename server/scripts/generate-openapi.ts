import { NestFactory } from '@nestjs/core';
import { writeFile } from 'node:fs/promises';
import { createDevelopmentConfig } from '../dev/development-config.js';
import { AppModule } from '../src/app.module.js';
import { createOpenApiDocument } from './create-openapi-document.js';

// Preview mode constructs no provider, so no database is needed.
const app = await NestFactory.create(AppModule.forRoot(createDevelopmentConfig({})), {
  preview: true,
  logger: ['error'],
});
const document = createOpenApiDocument(app);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
