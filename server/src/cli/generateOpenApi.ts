import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../http/openApi.ts';
import { routes } from '../routes.ts';

const document = buildOpenApiDocument(routes);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
