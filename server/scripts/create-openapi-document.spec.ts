import { expect, it } from 'vitest';
import { createOpenApiDocument } from './create-openapi-document.js';

const { paths, components } = await createOpenApiDocument();

it('gives each operation its own ID', () => {
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);

  expect(operationIds).toEqual([...new Set(operationIds)]);
});

it.each([
  ['/auth/session', 'SessionRequest'],
  ['/camera/link', 'ConnectionRequest'],
])('says that POST %s has an optional body', (path, schemaName) => {
  const { required, content } = paths[path].post.requestBody;

  expect([required, JSON.stringify(content)]).toEqual([false, expect.stringContaining(schemaName)]);
});

it.each(['get', 'post'])("says that the Ring link page's %s errors are HTML", (method) => {
  expect(paths['/camera/ring/link'][method].responses.default.content).toHaveProperty('text/html');
});

it('allows unknown properties in a box, as validation does', () => {
  expect(components.schemas.Box.additionalProperties).toBeUndefined();
});
