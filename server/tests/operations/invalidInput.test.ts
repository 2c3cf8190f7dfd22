import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';
import { test } from '../support/apiTest.ts';
import { createTestBusiness } from '../support/builders.ts';

import { callOperation, listInputPaths, operations } from './operations.ts';
import { buildValidRequest } from './validRequests.ts';

const SEED = 20_261_102;
const RUNS_PER_INPUT = 10;
const TEST_TIMEOUT_MS = 120_000;

const WRONG_TYPES = [null, undefined, true, 0, [], {}, [null], { id: 1 }, [['a']]];
const EXTREME_NUMBERS = [
  -1,
  1e308,
  2 ** 53,
  0.1,
  '-0',
  '1e9',
  'NaN',
  '9'.repeat(40),
  '0.0001',
  '9999999999.99',
  '999999999.999',
];
const EXTREME_DATES = [
  '0000-00-00',
  '0001-01-01',
  '1970-01-01',
  '2026-02-30',
  '2999-12-31',
  '9999-12-31',
  '0001-01-01T00:00',
  '1970-01-01T00:00+23:59',
  '2026-03-29T01:30',
  '9999-12-31T23:59:59-23:59',
];
const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud83c',
  '\u202e',
  '\ufeff',
  'İß',
  '🍊'.repeat(200),
  '\ufdfa'.repeat(200),
  'x'.repeat(1001),
  '\'"`\\%_?',
  ':orgId',
  '__proto__',
  'bnVsbA',
];

const edgeCaseArbitrary = fc.oneof(
  ...[WRONG_TYPES, EXTREME_NUMBERS, EXTREME_DATES, EDGE_CASE_STRINGS].map((values) =>
    fc.constantFrom(...values),
  ),
  fc.string({ unit: 'binary' }),
);

function replaceValue(container, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const copy = key === '0' ? [...(container ?? [])] : { ...container };
  copy[key] = replaceValue(copy[key], remainingKeys, value);
  return copy;
}

/** Omits the tables that the mail worker and the attempt limits write. */
async function calculateChecksums(server) {
  const db = createDatabase(server.pool);
  const tenantTables = await db.queryRows("SHOW TABLES LIKE 'base%'");
  return db.queryRows(
    `CHECKSUM TABLE accounts, auth_sessions, ${tenantTables.flatMap(Object.values)}`,
  );
}

describe.for(operations.filter((operation) => listInputPaths(operation).length > 0))(
  '$operationId',
  (operation) => {
    const inputPaths = listInputPaths(operation);

    async function prepareCall(server) {
      const business = await createTestBusiness(server);
      return { business, request: await buildValidRequest(operation, business) };
    }

    test(
      'accepts an edge-case value, or refuses it with a 4xx and stores nothing',
      { timeout: TEST_TIMEOUT_MS },
      async ({ server }) => {
        let call = await prepareCall(server);
        let checksums = await calculateChecksums(server);

        const property = fc.asyncProperty(
          fc.constantFrom(...inputPaths),
          edgeCaseArbitrary,
          async (path, value) => {
            const response = await callOperation(
              call.business.owner,
              operation,
              replaceValue(call.request, path, value),
            );
            expect(response.status).toBeLessThan(500);

            if (!response.ok) {
              expect(await calculateChecksums(server)).toEqual(checksums);
            } else if (operation.method !== 'get') {
              // An accepted write can use up its record, token or auth session.
              call = await prepareCall(server);
              checksums = await calculateChecksums(server);
            }
          },
        );

        await fc.assert(property, { seed: SEED, numRuns: inputPaths.length * RUNS_PER_INPUT });
      },
    );
  },
);
