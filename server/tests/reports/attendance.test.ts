import { expect } from 'vitest';

import { test } from '../support/apiTest.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { MARCH } from '../support/finance.ts';
import { fetchCsvRecords } from '../support/reports.ts';
import { createClosedShift, createOpenShift } from '../support/shifts.ts';

const PATH = '/reports/attendance';

test('totals the shifts of the range', async ({ business, owner }) => {
  await createClosedShift(business, { minutes: 450 });
  await createClosedShift(business, { minutes: 60, date: '2026-03-11', status: 'confirmed' });
  await createClosedShift(business, { date: '2026-03-12', status: 'void' });
  await createClosedShift(business, { date: '2026-02-28' });
  await createOpenShift(business);

  expect((await owner.get(PATH, MARCH)).body.totals).toEqual({
    durationMinutes: 510,
    shiftCount: 3,
    openCount: 1,
    unconfirmedCount: 1,
    confirmableCount: 1,
  });
});

test('returns the totals of the whole range with a later page', async ({ business, owner }) => {
  const { id } = await createClosedShift(business);
  await createClosedShift(business, { date: '2026-03-11' });
  const firstPage = await owner.get(PATH, { ...MARCH, limit: 1 });

  const { body } = await owner.get(PATH, { ...MARCH, cursor: firstPage.body.nextCursor });

  expect(body).toMatchObject({ items: [{ id }], totals: { shiftCount: 2 } });
});

test('applies a status filter to the rows but not to the totals', async ({ business, owner }) => {
  const { id } = await createClosedShift(business);
  await createClosedShift(business, { date: '2026-03-11', status: 'confirmed' });

  const { body } = await owner.get(PATH, { ...MARCH, status: 'closed' });

  expect(body).toMatchObject({ items: [{ id }], totals: { shiftCount: 2 } });
});

test('counts as confirmable what Confirm day confirms', async ({ business, manager, owner }) => {
  await createClosedShift(business);
  await createClosedShift(business, { member: manager });
  await createClosedShift(business, { member: owner, closedStale: true });

  const { body } = await manager.get(PATH, MARCH);
  const confirmation = await manager.post('/shifts/confirm-day', { date: '2026-03-10' });

  expect(body.days).toMatchObject([{ workDate: '2026-03-10', confirmableCount: 1 }]);
  expect(confirmation.body.confirmedCount).toBe(1);
});

test('shows the clock-out store a shift that it cannot confirm', async ({
  business,
  otherStore,
}) => {
  const { id } = await createClosedShift(business, { clockOutStoreId: otherStore.id });

  const { body } = await business.owner.get(PATH, { ...MARCH, store: otherStore.id });

  expect(body).toMatchObject({ items: [{ id }], totals: { shiftCount: 1, confirmableCount: 0 } });
});

test('exports store-local times, minutes, hours and the confirmer', async ({
  business,
  manager,
}) => {
  const { id } = await createClosedShift(business, { date: '2026-03-30', minutes: 440 });
  await manager.post(`/shifts/${id}/confirm`);

  expect(await fetchCsvRecords(manager, PATH, MARCH)).toEqual([
    '2026-03-30,Maya Reyes,High Street,,2026-03-30 10:00,2026-03-30 17:20,440,7.33,' +
      'Confirmed,Priya Shah,2026-11-02 09:00,No,No,No,No',
  ]);
});

test('names the file after the range and the store', async ({ owner, store }) => {
  const { headers } = await owner.get(PATH, { ...MARCH, store: store.id, format: 'csv' });

  expect(headers['content-disposition']).toContain(
    'Attendance-2026-03-01-to-2026-03-31-High-Street.csv',
  );
});

test('exports each shift once across batches, whatever the limit', async ({ business, owner }) => {
  await runConcurrently(1010, (minutes) => createClosedShift(business, { minutes }));

  const records = await fetchCsvRecords(owner, PATH, { ...MARCH, limit: 1 });

  expect(records).toHaveLength(1010);
  expect(new Set(records).size).toBe(1010);
});
