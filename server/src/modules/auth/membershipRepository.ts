// Resolves a credential to its organisation. No organisation is in scope at that point, so this
// repository reads base tables.
import type { Database } from '../../db/database.ts';
import type { Role } from '../../domain/access.ts';

export interface Membership {
  accountId: string;
  orgId: string;
  organisationName: string;
  memberId: string;
  displayName: string;
  role: Role;
  acceptedAt: Date | null;
  sessionsRevokedAt: Date | null;
}

/** Returns the account's memberships that are not deactivated, most recently used first. */
export function findActiveMemberships(db: Database, accountId: string): Promise<Membership[]> {
  return db.queryRows(
    `SELECT membership.account_id AS accountId, membership.org_id AS orgId,
            organisation.name AS organisationName, membership.id AS memberId,
            membership.display_name AS displayName, membership.role,
            membership.accepted_at AS acceptedAt,
            membership.sessions_revoked_at AS sessionsRevokedAt
     FROM base_members membership
     JOIN base_organisations organisation ON organisation.org_id = membership.org_id
     WHERE membership.account_id = :accountId AND membership.active
     ORDER BY membership.last_signed_in_at DESC, membership.id DESC`,
    { accountId },
  );
}

export async function findActiveMembership(
  db: Database,
  accountId: string,
  orgId: string,
): Promise<Membership | undefined> {
  const memberships = await findActiveMemberships(db, accountId);
  return memberships.find((membership) => membership.orgId === orgId);
}

/** The first sign-in to a membership also marks its invitation as accepted. */
export async function recordSignIn(db: Database, membership: Membership, now: Date): Promise<void> {
  await db.executeWrite(
    `UPDATE base_members SET last_signed_in_at = :now, accepted_at = COALESCE(accepted_at, :now)
     WHERE org_id = :orgId AND id = :memberId`,
    { ...membership, now },
  );
}
