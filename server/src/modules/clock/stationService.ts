import { randomBytes } from 'node:crypto';

import { findLastStoreScan } from './scanRepository.ts';
import type { StationState } from './schemas.ts';
import {
  extendClockSession,
  findActiveClockSessions,
  insertClockSession,
} from './sessionRepository.ts';
import { createClockToken, getMsUntilNextWindow } from '../../domain/clockToken.ts';
import { addToInstant, formatInstant } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { getManagedStore } from '../stores/service.ts';

const CLOCK_SESSION_IDLE_TIMEOUT_MS = 60_000;
const LAST_SCAN_DISPLAY_MS = 60_000;
const SECRET_BYTE_COUNT = 32;

/** Extends the caller's active clock session at the store, or starts one, and returns its secret. */
async function renewClockSession(
  { db, caller, now }: CallerContext,
  storeId: string,
): Promise<Buffer> {
  const endedAt = addToInstant(now, CLOCK_SESSION_IDLE_TIMEOUT_MS);
  const sessions = await findActiveClockSessions(db, storeId, now);
  const ownSession = sessions.find(({ managerId }) => managerId === caller.memberId);
  if (ownSession) {
    await extendClockSession(db, ownSession.id, endedAt);
    return ownSession.secret;
  }

  const secret = randomBytes(SECRET_BYTE_COUNT);
  await insertClockSession(db, {
    storeId,
    managerId: caller.memberId,
    secret,
    startedAt: now,
    endedAt,
  });
  return secret;
}

export async function getStationState(
  context: CallerContext,
  storeId: string,
): Promise<StationState> {
  const { db, now } = context;
  const { timezone } = await getManagedStore(context, storeId);
  const secret = await renewClockSession(context, storeId);
  const lastScan = await findLastStoreScan(db, storeId, addToInstant(now, -LAST_SCAN_DISPLAY_MS));
  return {
    token: createClockToken(storeId, secret, now),
    refreshInMs: getMsUntilNextWindow(now),
    serverTime: formatInstant(now, timezone),
    lastScan: lastScan
      ? { ...lastScan, scannedAt: formatInstant(lastScan.scannedAt, timezone) }
      : null,
  };
}
