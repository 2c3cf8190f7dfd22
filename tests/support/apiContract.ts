import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import { operations } from '@/dev/fake-api/operations';
import openApiDocument from '@/server/openapi.json';
import { CsvFile } from '@/server/src/http/csvFile';

const validator = addFormats(new Ajv2020({ strict: false })).addSchema(openApiDocument, 'api');

/** Returns the JSON pointer to the schema of an operation's reply. */
function getSchemaPointer(operationId, status) {
  const { path, method } = operations.find((operation) => operation.operationId === operationId);
  const openApiPath = path.replace(/:(\w+)/g, '{$1}');
  return [
    'paths',
    openApiPath,
    method,
    'responses',
    status,
    'content',
    'application/json',
    'schema',
  ]
    .map((segment) => encodeURIComponent(String(segment).replaceAll('/', '~1')))
    .join('/');
}

/** Returns the ways in which a successful reply of the fake differs from server/openapi.json. */
export function findContractViolations({ operationId, status, reply }) {
  if (status >= 400 || status === 204 || reply instanceof CsvFile) return [];
  const isValid = validator.validate(`api#/${getSchemaPointer(operationId, status)}`, reply);
  return isValid ? [] : [`${operationId}: ${validator.errorsText()}`];
}
