import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { createDevelopmentConfig } from '../dev/development-config.js';
import { AppModule } from '../src/app.module.js';
import { apiErrorSchema } from '../src/http/api-error.js';

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  // Preview mode constructs no provider, so no database is needed.
  const app = await NestFactory.create(AppModule.forRoot(createDevelopmentConfig({})), {
    preview: true,
    logger: ['error'],
  });
  const baseDocument = new DocumentBuilder()
    .setTitle('Yardlapse API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: apiErrorSchema })
    .build();
  return SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
