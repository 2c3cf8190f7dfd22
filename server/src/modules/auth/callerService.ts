import type { OrgDatabase } from '../../db/database.ts';
import { runInOrgTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../domain/access.ts';
import { ApiError } from '../../domain/apiError.ts';

import { verifyAccessToken } from './accessToken.ts';
import { findCallers } from './sessionRepository.ts';

/** A transaction scoped to one organisation, and the time at which its request arrived. */
export interface OrgContext {
  db: OrgDatabase;
  now: Date;
}

/** The first parameter of every service function that acts for a signed-in member. */
export interface CallerContext extends OrgContext {
  caller: Caller;
  dependencies: Dependencies;
}

/** A signed-in member outside any transaction, for work on their account across organisations. */
export type AccountContext = Pick<CallerContext, 'caller' | 'dependencies'>;

export async function getActiveCaller(db: OrgDatabase, authSessionId: string): Promise<Caller> {
  const [caller] = await findCallers(db, [authSessionId]);
  if (!caller) throw new ApiError('INVALID_TOKEN', `Auth session (${authSessionId}) has ended`);
  if (!caller.active) {
    throw new ApiError('NO_BUSINESS_ACCOUNT', `Member (${caller.memberId}) is deactivated`);
  }
  return caller;
}

/**
 * Authenticates `accessToken` and runs `callback` in the caller's organisation. The role and stores
 * come from the database, not from the token, so that a revocation applies to the next request.
 */
export async function runAsCaller<Result>(
  dependencies: Dependencies,
  accessToken: string,
  callback: (context: CallerContext) => Promise<Result>,
): Promise<Result> {
  const { config, pool, timeSource } = dependencies;
  const now = timeSource.getCurrentTime();
  const claims = await verifyAccessToken(accessToken, config.JWT_SECRET, now);

  return runInOrgTransaction(pool, claims.orgId, async (db) => {
    const caller = await getActiveCaller(db, claims.sid);
    return callback({ db, now, caller, dependencies });
  });
}
