import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';

import { callOperation, operations } from './operations.ts';
import { buildValidRequest } from './validRequests.ts';

async function callWithOverrides(business, operationId, { query, body }) {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  const request = await buildValidRequest(operation, business);
  return callOperation(business.owner, operation, {
    ...request,
    query,
    body: body && { ...request.body, ...body },
  });
}

test.for([
  ['editOrganisation', 'name', 200],
  ['createStore', 'name', 200],
  ['inviteMember', 'displayName', 200],
  ['createKiosk', 'name', 200],
  ['createFinanceEntry', 'category', 200],
  ['createShift', 'reason', 1000],
  ['voidShift', 'reason', 1000],
  ['createCorrectionRequest', 'reason', 1000],
  ['rejectCorrectionRequest', 'note', 1000],
  ['reopenPayPeriod', 'reason', 1000],
  ['submitDelivery', 'note', 1000],
])('%s names the limit of %s, %i characters', async ([operationId, path, limit], { business }) => {
  const response = await callWithOverrides(business, operationId, {
    body: { [path]: 'x'.repeat(limit + 1) },
  });

  expect(response.body.errors).toEqual([{ path, message: expect.stringContaining(String(limit)) }]);
});

test.for([
  'listShifts',
  'listDeliveries',
  'listFinanceEntries',
  'getFinanceSummary',
  'getAttendanceReport',
  'getDeliveryReport',
  'getPayrollReport',
  'getPayPeriodChecklist',
])('%s names the range limit of 3 years', async (operationId, { business }) => {
  const response = await callWithOverrides(business, operationId, {
    query: { from: '2023-01-01', to: '2026-01-01' },
  });

  expect(response.body.errors).toEqual([
    { path: 'to', message: expect.stringContaining('3 years') },
  ]);
});
