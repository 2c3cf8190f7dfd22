import { createFieldError } from './apiError.ts';

/** An archived store accepts no new records. Its open shifts and deliveries can be finished. */
export function assertStoreNotArchived(store: { id: string; archived: boolean }): void {
  if (store.archived) {
    throw createFieldError('STORE_ARCHIVED', 'storeId', `Store (${store.id}) is archived`);
  }
}
