import { randomUUID } from 'node:crypto';

import { assertCanManageStore, canManageStore } from '../../../server/src/domain/access.ts';
import { ApiError } from '../../../server/src/domain/apiError.ts';
import { formatInstant } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  kioskBodySchema,
  kioskQuerySchema,
  type CreatedKiosk,
  type Kiosk,
  type KioskStationState,
} from '../../../server/src/modules/kiosks/schemas.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeState } from '../state.ts';

import { buildStationState } from './clock.ts';

/** The fake uses a kiosk's id as its credential. */
function resolveKiosk({ state, bearerToken }: FakeRequest): Kiosk {
  const kiosk = state.kiosks.find(({ id }) => id === bearerToken);
  if (!kiosk) throw new ApiError('INVALID_KIOSK_CREDENTIAL', 'The credential names no kiosk');
  return kiosk;
}

function deleteKiosk(state: FakeState, kiosk: Kiosk): void {
  state.kiosks = state.kiosks.filter((candidate) => candidate !== kiosk);
}

export const kioskHandlers: FakeHandlers = {
  listKiosks({ state, query, getCaller }): Page<Kiosk> {
    const { store } = parseInput(kioskQuerySchema, query);
    const items = state.kiosks.filter(
      ({ storeId }) => canManageStore(getCaller(), storeId) && (!store || storeId === store),
    );
    return { items, nextCursor: null };
  },

  createKiosk({ state, now, body, getCaller }): CreatedKiosk {
    const { storeId, name } = parseInput(kioskBodySchema, body);
    const store = getRecord(state.stores, storeId);
    assertCanManageStore(getCaller(), storeId);
    const creator = getCaller().member;
    const createdAt = formatInstant(now, store.timezone);
    const kiosk = {
      id: randomUUID(),
      name,
      storeId,
      storeName: store.name,
      createdBy: creator.id,
      createdByName: creator.displayName,
      createdAt,
      lastSeenAt: createdAt,
      online: true,
    };
    state.kiosks.push(kiosk);
    return { ...kiosk, credential: kiosk.id };
  },

  revokeKiosk({ state, params, getCaller }): void {
    const kiosk = getRecord(state.kiosks, parseInput(idParamsSchema, params).id);
    assertCanManageStore(getCaller(), kiosk.storeId);
    deleteKiosk(state, kiosk);
  },

  getKioskStationState(request): KioskStationState {
    const kiosk = resolveKiosk(request);
    const store = getRecord(request.state.stores, kiosk.storeId);
    kiosk.lastSeenAt = formatInstant(request.now, store.timezone);
    return { ...buildStationState(request, store), kioskName: kiosk.name, storeName: store.name };
  },

  exitKioskMode(request): void {
    deleteKiosk(request.state, resolveKiosk(request));
  },
};
