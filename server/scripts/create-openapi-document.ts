import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { apiErrorSchema } from '../src/http/api-error.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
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
