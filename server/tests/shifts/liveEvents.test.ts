import { describe, expect } from 'vitest';

import { listLiveEvents } from '../support/live.ts';

import { test } from './fixtures.ts';

describe('shift.changed', () => {
  test('is published for both stores of a moved shift', async ({ business, insertShift }) => {
    const { organisation, owner, store, otherStore } = business;
    const { id } = await insertShift();

    await owner.patch(`/shifts/${id}`, { storeId: otherStore.id, reason: 'Wrong store' });

    expect(await listLiveEvents(organisation)).toMatchObject([
      { version: 1, type: 'shift.changed', id, storeId: store.id },
      { version: 2, type: 'shift.changed', id, storeId: otherStore.id },
    ]);
  });

  test('is published for each member of a confirmed day', async ({ business, insertShift }) => {
    const { organisation, owner, manager, employee } = business;
    await insertShift({ member: manager });
    await insertShift({ member: employee });

    await owner.post('/shifts/confirm-day', { date: '2026-11-01' });

    const memberIds = (await listLiveEvents(organisation)).map(({ memberId }) => memberId);
    expect(new Set(memberIds)).toEqual(new Set([manager.id, employee.id]));
  });

  test('is not published by a dry run', async ({ organisation, postShift }) => {
    await postShift({ dryRun: true });

    expect(await listLiveEvents(organisation)).toEqual([]);
  });
});
