import { deleteStoreAssignments, insertStoreAssignments } from './repository.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { createFieldError } from '../../domain/apiError.ts';
import { findUnknownStoreId } from '../stores/repository.ts';

/** An archived store can be assigned too, so that a manager can finish its open work. */
export async function replaceStoreAssignments(
  db: OrgDatabase,
  memberId: string,
  storeIds: string[],
): Promise<void> {
  const unknownStoreId = await findUnknownStoreId(db, storeIds);
  if (unknownStoreId) {
    throw createFieldError('NOT_FOUND', 'storeIds', `Store (${unknownStoreId}) was not found`);
  }
  await deleteStoreAssignments(db, memberId);
  await insertStoreAssignments(db, memberId, [...new Set(storeIds)]);
}
