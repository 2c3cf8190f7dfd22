import { randomUUID } from 'node:crypto';

import { backend, device } from './appTest';

export function buildDraftLine(overrides?) {
  return {
    id: randomUUID(),
    barcode: '5012345678900',
    productName: 'Oat milk 1 l',
    qtySent: '24',
    unit: 'pcs',
    ...overrides,
  };
}

export function readStoredDrafts() {
  return JSON.parse(device.adapters.storage.getItem('drafts'))?.state.drafts ?? [];
}

/** Adds a draft to the device's storage, by default one line by the employee for High Street. */
export function addDraft(overrides?) {
  const id = randomUUID();
  const draft = {
    id,
    deliveryId: id,
    memberId: backend.employee.id,
    storeId: backend.store.id,
    correctedDelivery: null,
    note: '',
    lines: [buildDraftLine()],
    status: 'editing',
    failureCode: null,
    createdAtMs: backend.timeSource.getCurrentTime().getTime(),
    ...overrides,
  };
  const state = { drafts: [...readStoredDrafts(), draft] };
  device.adapters.storage.setItem('drafts', JSON.stringify({ version: 1, state }));
  return draft;
}
