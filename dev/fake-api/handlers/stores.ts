import { randomUUID } from 'node:crypto';

import { getUtcOffsetMinutes } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  newStoreSchema,
  storeChangesSchema,
  type Store,
} from '../../../server/src/modules/stores/schemas.ts';
import {
  listTimezones,
  resolveTimezone,
} from '../../../server/src/modules/stores/timezoneService.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';

function getRequestedStore({ state, params }: FakeRequest): Store {
  return getRecord(state.stores, parseInput(idParamsSchema, params).id);
}

function buildTimezoneFields(
  name: string,
  now: Date,
): Pick<Store, 'timezone' | 'utcOffsetMinutes'> {
  const timezone = resolveTimezone(name);
  return { timezone, utcOffsetMinutes: getUtcOffsetMinutes(now, timezone) };
}

export const storeHandlers: FakeHandlers = {
  getStore: getRequestedStore,

  listStores({ state }): Page<Store> {
    return { items: state.stores, nextCursor: null };
  },

  createStore({ state, now, body }): Store {
    const { id = randomUUID(), name, address = '', timezone } = parseInput(newStoreSchema, body);
    const store = {
      id,
      name,
      address,
      ...buildTimezoneFields(timezone, now),
      storeCode: `STORE${state.stores.length}`,
      archived: false,
    };
    const existingStore = state.stores.find((candidate) => candidate.id === id);
    if (existingStore)
      return Object.assign(existingStore, store, { storeCode: existingStore.storeCode });
    state.stores.push(store);
    return store;
  },

  editStore(request): Store {
    const store = getRequestedStore(request);
    const { timezone = store.timezone, ...changes } = parseInput(storeChangesSchema, request.body);
    return Object.assign(store, changes, buildTimezoneFields(timezone, request.now));
  },

  listTimezones: ({ now }) => listTimezones(now),
};
