import { createFieldError } from './apiError.ts';

/** An archived store accepts no new shift, delivery or kiosk. Its existing ones can be completed. */
export function assertStoreNotArchived(store: { id: string; archived: boolean }): void {
  if (store.archived) {
    throw createFieldError('STORE_ARCHIVED', 'storeId', `Store (${store.id}) is archived`);
  }
}
