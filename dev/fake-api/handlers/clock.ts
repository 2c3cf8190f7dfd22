import { assertCanManageStore } from '../../../server/src/domain/access.ts';
import { ApiError } from '../../../server/src/domain/apiError.ts';
import { assertNotDoubleScan } from '../../../server/src/domain/clockScan.ts';
import {
  createClockToken,
  getMsUntilNextWindow,
  parseClockToken,
  verifyClockToken,
} from '../../../server/src/domain/clockToken.ts';
import { isShiftStale } from '../../../server/src/domain/shiftTimes.ts';
import { formatInstant } from '../../../server/src/domain/storeTime.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  scanBodySchema,
  stationParamsSchema,
  type ScanResult,
  type StationState,
} from '../../../server/src/modules/clock/schemas.ts';
import type { Shift } from '../../../server/src/modules/shifts/schemas.ts';
import type { Store } from '../../../server/src/modules/stores/schemas.ts';
import { buildShift } from '../fixtures/shifts.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';

import { findOpenShift } from './shifts.ts';

const LAST_SCAN_DISPLAY_MS = 60_000;

export function buildStationState({ state, now }: FakeRequest, store: Store): StationState {
  const scan = state.scans.find(
    ({ storeId, scannedAt }) =>
      storeId === store.id && now.getTime() - scannedAt.getTime() < LAST_SCAN_DISPLAY_MS,
  );
  return {
    token: createClockToken(store.id, state.clockSecret, now),
    refreshInMs: getMsUntilNextWindow(now),
    serverTime: formatInstant(now, store.timezone),
    lastScan: scan
      ? {
          memberName: scan.shift.memberName,
          action: scan.action,
          scannedAt: formatInstant(scan.scannedAt, store.timezone),
        }
      : null,
  };
}

function resolveScannedStore({ state, now }: FakeRequest, text: string): Store {
  const token = parseClockToken(text);
  if (!token) throw new ApiError('INVALID_CODE', 'token is not a clock token');
  const store = state.stores.find(({ id }) => id === token.storeId);
  if (!store) throw new ApiError('WRONG_ORG', `Store (${token.storeId}) is unknown`);
  if (!verifyClockToken(token, state.clockSecret, now))
    throw new ApiError('CODE_EXPIRED', 'token is expired');
  return store;
}

function toggleShift({ state, now, getCaller }: FakeRequest, store: Store): Shift {
  const member = getCaller().member;
  const openShift = findOpenShift(state, member.id);
  if (!openShift) {
    const shift = buildShift({ member, store, clockIn: now });
    state.shifts.push(shift);
    return shift;
  }

  const { id, storeId, clockIn } = openShift;
  return Object.assign(
    openShift,
    buildShift({ id, member, store: getRecord(state.stores, storeId), clockIn, clockOut: now }),
    { needsAttention: isShiftStale(new Date(clockIn), now) },
    store.id !== storeId && { clockOutStoreId: store.id, clockOutStoreName: store.name },
  );
}

export const clockHandlers: FakeHandlers = {
  getStationState(request): StationState {
    const store = getRecord(
      request.state.stores,
      parseInput(stationParamsSchema, request.params).store,
    );
    assertCanManageStore(request.getCaller(), store.id);
    return buildStationState(request, store);
  },

  submitScan(request): ScanResult {
    const { state, now, getCaller, publishEvent } = request;
    const { token, scanId } = parseInput(scanBodySchema, request.body);
    const ownScans = state.scans.filter(({ shift }) => shift.memberId === getCaller().memberId);
    const storedScan = scanId && ownScans.find((scan) => scan.scanId === scanId);
    if (storedScan) return { action: storedScan.action, shift: storedScan.shift };

    const store = resolveScannedStore(request, token);
    assertNotDoubleScan(ownScans[0], now, store.timezone);
    const shift = toggleShift(request, store);
    const action = shift.clockOut ? 'clock_out' : 'clock_in';
    state.scans.unshift({ scanId, storeId: store.id, shift, action, scannedAt: now });
    publishEvent({ type: 'shift.changed', id: shift.id, storeId: shift.storeId });
    return { action, shift };
  },
};
