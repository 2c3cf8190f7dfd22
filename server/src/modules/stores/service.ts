import { generateId } from '../../db/ids.ts';
import { assertCanManageStore } from '../../domain/access.ts';
import { getUtcOffsetMinutes } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { lockOrganisation } from '../organisations/repository.ts';

import {
  findStore,
  findStorePage,
  getStore,
  insertStore,
  updateStore,
  type StoreRow,
} from './repository.ts';
import type { NewStore, Store, StoreChanges, StoreQuery } from './schemas.ts';
import { resolveTimezone } from './timezoneService.ts';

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

export async function getStoreDetail({ db, now }: CallerContext, storeId: string): Promise<Store> {
  return serializeStore(await getStore(db, storeId), now);
}

/** A store cannot be deleted, so a retry with the same `id` must not add a second one. */
export async function createStore(
  context: CallerContext,
  { id = generateId(), name, address = '', timezone }: NewStore,
): Promise<Store> {
  const { db, now } = context;
  const store = { name, address, timezone: resolveTimezone(timezone) };
  await lockOrganisation(db);
  if (await findStore(db, id)) await updateStore(db, id, store);
  else await insertStore(db, store, now, id);
  return getStoreDetail(context, id);
}

export async function editStore(
  context: CallerContext,
  storeId: string,
  changes: StoreChanges,
): Promise<Store> {
  const timezone = changes.timezone && resolveTimezone(changes.timezone);
  await updateStore(context.db, storeId, { ...changes, timezone });
  return getStoreDetail(context, storeId);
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
