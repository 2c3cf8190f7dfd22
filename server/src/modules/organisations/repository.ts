import type { Organisation } from './schemas.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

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
