import type { NestExpressApplication } from '@nestjs/platform-express';

/** Every route that Express serves, such as "GET /zones/:id", whether or not OpenAPI lists it. */
export function listRoutes(app: NestExpressApplication): string[] {
  const { router } = app.getHttpAdapter().getInstance();
  return router.stack
    .flatMap(({ route }) => (route ? `${route.stack[0].method.toUpperCase()} ${route.path}` : []))
    .sort();
}
