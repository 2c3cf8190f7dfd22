import type { Database, OrgDatabase } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';

interface AuthSession {
  authSessionId: string;
  accountId: string;
  orgId: string;
  memberId: string;
  expiresAt: Date;
}

interface RefreshToken {
  tokenHash: string;
  authSessionId: string;
  parentTokenHash: string | null;
}

export interface RefreshTokenRow extends AuthSession, RefreshToken {
  lastUsedTokenHash: string | null;
}

interface CallerRow extends Caller {
  active: boolean;
}

export async function insertAuthSession(
  db: Database,
  session: AuthSession,
  now: Date,
): Promise<void> {
  await db.executeWrite(
    `INSERT INTO auth_sessions (id, account_id, org_id, member_id, created_at, expires_at)
     VALUES (:authSessionId, :accountId, :orgId, :memberId, :now, :expiresAt)`,
    { ...session, now },
  );
}

export async function insertRefreshToken(
  db: Database,
  token: RefreshToken,
  now: Date,
): Promise<void> {
  await db.executeWrite(
    `INSERT INTO refresh_tokens (token_hash, auth_session_id, parent_token_hash, created_at)
     VALUES (:tokenHash, :authSessionId, :parentTokenHash, :now)`,
    { ...token, now },
  );
}

/** Locks the token's auth session, so that concurrent refreshes serialize. */
export function lockRefreshToken(
  db: Database,
  tokenHash: string,
): Promise<RefreshTokenRow | undefined> {
  return db.queryFirstRow(
    `SELECT token.token_hash AS tokenHash, token.parent_token_hash AS parentTokenHash,
            session.id AS authSessionId, session.account_id AS accountId, session.org_id AS orgId,
            session.member_id AS memberId, session.expires_at AS expiresAt,
            session.last_used_token_hash AS lastUsedTokenHash
     FROM refresh_tokens token
     JOIN auth_sessions session ON session.id = token.auth_session_id
     WHERE token.token_hash = :tokenHash
     FOR UPDATE`,
    { tokenHash },
  );
}

export async function recordRefreshTokenUse(
  db: Database,
  { authSessionId, tokenHash }: RefreshToken,
  expiresAt: Date,
): Promise<void> {
  await db.executeWrite(
    `UPDATE auth_sessions SET last_used_token_hash = :tokenHash, expires_at = :expiresAt
     WHERE id = :authSessionId`,
    { authSessionId, tokenHash, expiresAt },
  );
}

export async function deleteAuthSession(db: Database, authSessionId: string): Promise<void> {
  await db.executeWrite('DELETE FROM auth_sessions WHERE id = :authSessionId', { authSessionId });
}

export async function deleteAccountAuthSessions(db: Database, accountId: string): Promise<void> {
  await db.executeWrite('DELETE FROM auth_sessions WHERE account_id = :accountId', { accountId });
}

/** Returns one caller for each of `authSessionIds` that has not ended. */
export async function findCallers(db: OrgDatabase, authSessionIds: string[]): Promise<CallerRow[]> {
  const rows = await db.queryRows<Omit<CallerRow, 'storeIds'> & { storeId: string | null }>(
    `SELECT session.id AS authSessionId, session.account_id AS accountId, members.id AS memberId,
            members.role, members.active, assignment.store_id AS storeId
     FROM auth_sessions session
     JOIN members ON members.org_id = session.org_id AND members.id = session.member_id
     LEFT JOIN store_assignments assignment
       ON assignment.org_id = members.org_id AND assignment.member_id = members.id
     WHERE session.id IN (:authSessionIds)`,
    { authSessionIds },
  );

  const callersBySessionId = new Map<string, CallerRow>();
  for (const { storeId, ...row } of rows) {
    const caller = callersBySessionId.get(row.authSessionId) ?? { ...row, storeIds: [] };
    if (storeId) caller.storeIds.push(storeId);
    callersBySessionId.set(row.authSessionId, caller);
  }
  return [...callersBySessionId.values()];
}
