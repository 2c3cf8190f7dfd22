import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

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

export async function createTestDelivery(member, store, overrides?) {
  const response = await submitDelivery(member, store, overrides);
  expect(response.status, response.text).toBe(201);
  return response.body;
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
