import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { findAllStores } from '../stores/repository.ts';

import { deleteStoreAssignments, insertStoreAssignments } from './repository.ts';

/** An archived store can be assigned too, so that a manager can finish its open work. */
export async function replaceStoreAssignments(
  db: OrgDatabase,
  memberId: string,
  storeIds: string[],
): Promise<void> {
  const knownStoreIds = new Set((await findAllStores(db)).map(({ id }) => id));
  const unknownStoreId = storeIds.find((storeId) => !knownStoreIds.has(storeId));
  if (unknownStoreId) throw createNotFoundError('Store', unknownStoreId, 'storeIds');
  await deleteStoreAssignments(db, memberId);
  await insertStoreAssignments(db, memberId, [...new Set(storeIds)]);
}
