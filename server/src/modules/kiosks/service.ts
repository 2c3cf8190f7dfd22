import { assertCanManageStore, canManageStore, type Role } from '../../domain/access.ts';
import { generateKioskCredential } from '../../domain/kioskCredential.ts';
import { hashToken } from '../../domain/secretToken.ts';
import { assertStoreNotArchived } from '../../domain/storeStatus.ts';
import { formatInstant } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { getActiveCaller, type CallerContext, type OrgContext } from '../auth/callerService.ts';
import { deleteAuthSession } from '../auth/sessionRepository.ts';
import { CLOCK_SESSION_IDLE_TIMEOUT_MS, refreshStation } from '../clock/stationService.ts';
import { lockMember } from '../members/repository.ts';
import { getManagedStore } from '../stores/service.ts';

import type { KioskContext } from './credentialService.ts';
import {
  deleteKiosk,
  findKioskPage,
  findKiosksByCreator,
  getKiosk,
  insertKiosk,
  type KioskRow,
} from './repository.ts';
import type { CreatedKiosk, Kiosk, KioskBody, KioskQuery, KioskStationState } from './schemas.ts';

function serializeKiosk({ timezone, ...kiosk }: KioskRow, now: Date): Kiosk {
  return {
    ...kiosk,
    createdAt: formatInstant(kiosk.createdAt, timezone),
    lastSeenAt: formatInstant(kiosk.lastSeenAt, timezone),
    online: now.getTime() - kiosk.lastSeenAt.getTime() < CLOCK_SESSION_IDLE_TIMEOUT_MS,
  };
}

export async function listKiosks(context: CallerContext, query: KioskQuery): Promise<Page<Kiosk>> {
  const { db, caller, now } = context;
  if (query.store) await getManagedStore(context, query.store);
  return buildPage(
    await findKioskPage(db, caller, query),
    query.limit,
    ({ id }) => ({ id }),
    (kiosk) => serializeKiosk(kiosk, now),
  );
}

/** Exchanges the caller's auth session for a kiosk credential. */
export async function createKiosk(context: CallerContext, body: KioskBody): Promise<CreatedKiosk> {
  const { db, now } = context;
  // Access is reread under the member lock, so that a concurrent demotion cannot miss this kiosk.
  await lockMember(db, context.caller.memberId);
  const caller = await getActiveCaller(db, context.caller.authSessionId);
  assertStoreNotArchived(await getManagedStore({ ...context, caller }, body.storeId));

  const credential = generateKioskCredential(db.orgId);
  const credentialHash = hashToken(credential);
  const kiosk = await insertKiosk(db, { ...body, createdBy: caller.memberId, credentialHash }, now);
  await deleteAuthSession(db, caller.authSessionId);
  return { ...serializeKiosk(kiosk, now), credential };
}

export async function revokeKiosk({ db, caller }: CallerContext, kioskId: string): Promise<void> {
  const { storeId } = await getKiosk(db, kioskId);
  assertCanManageStore(caller, storeId);
  await deleteKiosk(db, kioskId);
}

/** Revokes the kiosks that `member` created at stores they no longer manage. Requires the member lock. */
export async function revokeUnmanagedKiosks(
  { db }: OrgContext,
  member: { id: string; role: Role; storeIds: string[]; active: boolean },
): Promise<void> {
  for (const { id, storeId } of await findKiosksByCreator(db, member.id)) {
    if (!member.active || !canManageStore(member, storeId)) await deleteKiosk(db, id);
  }
}

export async function getKioskStationState(context: KioskContext): Promise<KioskStationState> {
  const { id, name, storeId, storeName, createdBy, timezone } = context.kiosk;
  const station = { storeId, managerId: createdBy, kioskId: id };
  return { ...(await refreshStation(context, station, timezone)), kioskName: name, storeName };
}

export function exitKioskMode({ db, kiosk }: KioskContext): Promise<void> {
  return deleteKiosk(db, kiosk.id);
}
