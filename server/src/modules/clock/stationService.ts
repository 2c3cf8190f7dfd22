import { randomBytes } from 'node:crypto';

import { createClockToken, getMsUntilNextWindow } from '../../domain/clockToken.ts';
import { addToInstant, formatInstant } from '../../domain/storeTime.ts';
import type { CallerContext, OrgContext } from '../auth/callerService.ts';
import { getManagedStore } from '../stores/service.ts';

import { findLastStoreScan } from './scanRepository.ts';
import type { StationState } from './schemas.ts';
import {
  extendClockSession,
  findActiveClockSessions,
  insertClockSession,
  type ClockSession,
} from './sessionRepository.ts';

export const CLOCK_SESSION_IDLE_TIMEOUT_MS = 60_000;
const LAST_SCAN_DISPLAY_MS = 60_000;
const SECRET_BYTE_COUNT = 32;

interface Station extends Pick<ClockSession, 'managerId' | 'kioskId'> {
  storeId: string;
}

/** Extends the station's active clock session, or starts one, and returns its secret. */
async function renewClockSession({ db, now }: OrgContext, station: Station): Promise<Buffer> {
  const endedAt = addToInstant(now, CLOCK_SESSION_IDLE_TIMEOUT_MS);
  const sessions = await findActiveClockSessions(db, station.storeId, now);
  const ownSession = sessions.find(
    ({ managerId, kioskId }) => managerId === station.managerId && kioskId === station.kioskId,
  );
  if (ownSession) {
    await extendClockSession(db, ownSession.id, endedAt);
    return ownSession.secret;
  }

  const secret = randomBytes(SECRET_BYTE_COUNT);
  await insertClockSession(db, { ...station, secret, startedAt: now, endedAt });
  return secret;
}

/** Keeps the station's clock session active and returns its state. It does not check access. */
export async function refreshStation(
  context: OrgContext,
  station: Station,
  timezone: string,
): Promise<StationState> {
  const { db, now } = context;
  const { storeId } = station;
  const secret = await renewClockSession(context, station);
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

export async function getStationState(
  context: CallerContext,
  storeId: string,
): Promise<StationState> {
  const { timezone } = await getManagedStore(context, storeId);
  const station = { storeId, managerId: context.caller.memberId, kioskId: null };
  return refreshStation(context, station, timezone);
}
