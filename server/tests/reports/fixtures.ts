import { expect } from 'vitest';

import { createTestDelivery, verifyDelivery } from '../support/deliveries.ts';

/** Returns the CSV's records as text, without the header. */
export async function fetchCsvRecords(member, path, query) {
  const { status, text } = await member.get(path, { ...query, format: 'csv' });
  expect(status, text).toBe(200);
  return text.split('\r\n').slice(1, -1);
}

/** The employee submits 10 of one product. If `qtyReceived` is given, the owner verifies it. */
export async function createOneLineDelivery(
  { employee, owner, store },
  { storeId = store.id, qtyReceived, ...line } = {},
) {
  const delivery = await createTestDelivery(employee, { id: storeId }, { lines: [line] });
  if (qtyReceived) await verifyDelivery(owner, delivery, { lines: [{ qtyReceived }] });
  return delivery;
}
