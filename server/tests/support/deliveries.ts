import { randomUUID } from 'node:crypto';

import { createRecord } from './builders.ts';

export const OAT_MILK = { barcode: '5012345678900', productName: 'Oat milk 1 l', unit: 'pcs' };
export const ESPRESSO_BEANS = {
  barcode: '4006381333931',
  productName: 'Espresso beans',
  unit: 'kg',
};

/** Builds the body of POST /deliveries. Each entry of `lines` overrides 10 pieces of oat milk. */
export function buildSubmission(store, { lines = [{}], ...overrides } = {}) {
  return {
    id: randomUUID(),
    storeId: store.id,
    lines: lines.map((line) => ({ ...OAT_MILK, qtySent: '10', ...line })),
    ...overrides,
  };
}

export function buildDistinctLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => ({ barcode: `SKU-${index}` }));
}

export function submitDelivery(member, store, overrides?) {
  return member.post('/deliveries', buildSubmission(store, overrides));
}

export function createTestDelivery(member, store, overrides?) {
  return createRecord(member, '/deliveries', buildSubmission(store, overrides));
}

/** Receives each line as sent. An entry of `lines` overrides the line with the same index. */
export function buildVerification(delivery, { lines = [], ...overrides } = {}) {
  return {
    lines: delivery.lines.map(({ id, qtySent }, index) => ({
      id,
      qtyReceived: qtySent,
      ...lines[index],
    })),
    ...overrides,
  };
}

export function verifyDelivery(member, delivery, overrides?) {
  return member.post(`/deliveries/${delivery.id}/verify`, buildVerification(delivery, overrides));
}

export async function fetchDelivery(member, delivery) {
  return (await member.get(`/deliveries/${delivery.id}`)).body;
}

export async function fetchDeliveryNumbers(member, query?) {
  const response = await member.get('/deliveries', query);
  return response.body.items.map(({ number }) => number);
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
