import { findStorePage, getStore, type StoreRow } from './repository.ts';
import type { Store, StoreQuery } from './schemas.ts';
import { assertCanManageStore } from '../../domain/access.ts';
import { getUtcOffsetMinutes } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';

function serializeStore(store: StoreRow, now: Date): Store {
  return { ...store, utcOffsetMinutes: getUtcOffsetMinutes(now, store.timezone) };
}

/** Every role reads all stores, because staff clock in and record deliveries at any of them. */
export async function listStores(
  { db, now }: CallerContext,
  query: StoreQuery,
): Promise<Page<Store>> {
  return buildPage(
    await findStorePage(db, query),
    query.limit,
    ({ name, id }) => ({ name, id }),
    (store) => serializeStore(store, now),
  );
}

/** Throws NOT_FOUND for a store outside the organisation, and FORBIDDEN for an unmanaged one. */
export async function getManagedStore(
  { db, caller }: CallerContext,
  storeId: string,
): Promise<StoreRow> {
  const store = await getStore(db, storeId);
  assertCanManageStore(caller, storeId);
  return store;
}
