import type { Pool } from 'mysql2/promise';

import { createDatabase } from '../db/database.ts';
import { runInOrgTransaction } from '../db/transaction.ts';
import { canReadRecord, type Caller } from '../domain/access.ts';
import { groupByKey } from '../domain/collections.ts';
import { findCallers } from '../modules/auth/sessionRepository.ts';

import { findLiveEventVersions } from './pollRepository.ts';
import { findLiveEventsAfter, type LiveEventRow } from './repository.ts';
import type { LiveEvent } from './schemas.ts';

export interface Subscriber {
  orgId: string;
  authSessionId: string;
  /** The version of the last event that was sent to the subscriber or withheld from it. */
  version: number;
  sendEvent(event: LiveEvent): void;
  revokeAccess(): void;
}

function sendReadableEvents(subscriber: Subscriber, caller: Caller, events: LiveEventRow[]): void {
  for (const { version, type, id, memberId, storeId, secondStoreId } of events) {
    if (version <= subscriber.version) continue;
    subscriber.version = version;
    if (canReadRecord(caller, { memberId, storeIds: [storeId, secondStoreId] })) {
      subscriber.sendEvent({ type, id, storeId });
    }
  }
}

/** Rereads each subscriber's access after the events, so that none is sent after a revocation. */
async function dispatchOrgEvents(
  pool: Pool,
  orgId: string,
  subscribers: Subscriber[],
): Promise<void> {
  const oldestVersion = Math.min(...subscribers.map(({ version }) => version));
  const authSessionIds = subscribers.map(({ authSessionId }) => authSessionId);
  const { events, callers } = await runInOrgTransaction(pool, orgId, async (db) => ({
    events: await findLiveEventsAfter(db, oldestVersion),
    callers: await findCallers(db, authSessionIds),
  }));

  const callersBySessionId = new Map(callers.map((caller) => [caller.authSessionId, caller]));
  for (const subscriber of subscribers) {
    const caller = callersBySessionId.get(subscriber.authSessionId);
    if (caller?.active) sendReadableEvents(subscriber, caller, events);
    else subscriber.revokeAccess();
  }
}

/** Sends each subscriber the events that any server process has committed since its `version`. */
export async function dispatchLiveEvents(
  pool: Pool,
  subscribers: Iterable<Subscriber>,
): Promise<void> {
  const subscribersByOrgId = groupByKey([...subscribers], ({ orgId }) => orgId);
  if (subscribersByOrgId.size === 0) return;

  const versions = await findLiveEventVersions(createDatabase(pool), [
    ...subscribersByOrgId.keys(),
  ]);
  // Sequential dispatch would queue for a pool connection once per organisation.
  await Promise.all(
    versions.map(async ({ orgId, version }) => {
      const outdatedSubscribers = subscribersByOrgId
        .get(orgId)
        ?.filter((subscriber) => subscriber.version < version);
      if (outdatedSubscribers?.length) await dispatchOrgEvents(pool, orgId, outdatedSubscribers);
    }),
  );
}
