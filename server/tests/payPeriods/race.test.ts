import { describe, expect } from 'vitest';

import { runAsCaller } from '../../src/modules/auth/callerService.ts';
import { createCorrectionRequest } from '../../src/modules/correctionRequests/writeService.ts';
import { closePayPeriod } from '../../src/modules/payPeriods/service.ts';
import { waitForBlockedStatements } from '../support/concurrency.ts';

import { OCTOBER, OCTOBER_TIMES, test } from './fixtures.ts';

/** Runs `callService` as `member`, and commits only once `sendRequest` is waiting for its lock. */
async function raceWithTransaction(server, member, callService, sendRequest) {
  let pendingResponse;
  await runAsCaller(server, await member.getAccessToken(), async (context) => {
    await callService(context);
    pendingResponse = sendRequest();
    await waitForBlockedStatements(server, 'SELECT org_id FROM organisations%');
  });
  return pendingResponse;
}

describe('a write that arrives during an uncommitted closing', () => {
  const closeOctober = (context) => closePayPeriod(context, OCTOBER);

  test('cannot add a shift', async ({ server, owner, postShift }) => {
    const response = await raceWithTransaction(server, owner, closeOctober, () =>
      postShift(OCTOBER_TIMES),
    );

    expect(response.body.code).toBe('PAY_PERIOD_CLOSED');
  });

  test('cannot void a shift', async ({ server, owner, insertShift }) => {
    const { id } = await insertShift(OCTOBER_TIMES);

    const response = await raceWithTransaction(server, owner, closeOctober, () =>
      owner.post(`/shifts/${id}/void`, { reason: 'Duplicate' }),
    );

    expect(response.body.code).toBe('PAY_PERIOD_CLOSED');
  });

  test('cannot backdate a pay rate', async ({ server, owner, employee, insertShift }) => {
    await insertShift(OCTOBER_TIMES);

    const response = await raceWithTransaction(server, owner, closeOctober, () =>
      owner.patch(`/members/${employee.id}`, {
        hourlyRate: '13.00',
        rateEffectiveFrom: '2026-10-01',
      }),
    );

    expect(response.body.code).toBe('PAY_PERIOD_CLOSED');
  });
});

describe('a closing that arrives during an uncommitted write', () => {
  test('sees the new correction request', async ({ server, owner, employee, store }) => {
    const body = { ...OCTOBER_TIMES, storeId: store.id, reason: 'Forgot to scan' };

    const response = await raceWithTransaction(
      server,
      employee,
      (context) => createCorrectionRequest(context, body),
      () => owner.post('/pay-periods', OCTOBER),
    );

    expect(response.body.code).toBe('PAY_PERIOD_UNRESOLVED');
  });
});
