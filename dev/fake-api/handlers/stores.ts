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

function getStore({ state, params }: FakeRequest): Store {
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
  getStore,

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
    const storedStore = state.stores.find((candidate) => candidate.id === id);
    if (storedStore) return Object.assign(storedStore, store, { storeCode: storedStore.storeCode });
    state.stores.push(store);
    return store;
  },

  editStore(request): Store {
    const store = getStore(request);
    const { timezone = store.timezone, ...changes } = parseInput(storeChangesSchema, request.body);
    return Object.assign(store, changes, buildTimezoneFields(timezone, request.now));
  },

  listTimezones: ({ now }) => listTimezones(now),
};
