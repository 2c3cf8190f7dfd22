import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

import type { Organisation, OrganisationChanges } from './schemas.ts';

export async function insertOrganisation(
  db: OrgDatabase,
  { name, currency }: Pick<Organisation, 'name' | 'currency'>,
  now: Date,
): Promise<void> {
  await db.executeWrite(
    `INSERT INTO organisations (org_id, name, currency, created_at)
     VALUES (:orgId, :name, :currency, :now)`,
    { name, currency, now },
  );
  await db.executeWrite('INSERT INTO live_event_versions (org_id) VALUES (:orgId)');
}

export async function getOrganisation(db: OrgDatabase): Promise<Organisation> {
  const organisation = await db.queryFirstRow<Organisation>(
    'SELECT org_id AS id, name, currency, week_starts_on AS weekStartsOn FROM organisations',
  );
  if (!organisation) throw createNotFoundError('Organisation', db.orgId);
  return organisation;
}

/** Serializes writes whose rules span the organisation. Take this before any member lock. */
export async function lockOrganisation(db: OrgDatabase): Promise<void> {
  await db.queryFirstRow('SELECT org_id FROM organisations WHERE org_id = :orgId FOR UPDATE');
}

export async function updateOrganisation(
  db: OrgDatabase,
  changes: OrganisationChanges,
): Promise<void> {
  await db.executeWrite(
    `UPDATE organisations
     SET name = COALESCE(:name, name), week_starts_on = COALESCE(:weekStartsOn, week_starts_on)
     WHERE org_id = :orgId`,
    changes,
  );
}
