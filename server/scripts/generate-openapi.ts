import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from './create-openapi-document.js';

const documentJson = JSON.stringify(await createOpenApiDocument(), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${documentJson}\n`);
