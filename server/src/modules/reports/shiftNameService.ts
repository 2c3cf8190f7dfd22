import type { OrgDatabase } from '../../db/database.ts';
import { findMemberNames } from '../members/nameRepository.ts';
import { getShift, type ShiftRow, type StoredShift } from '../shifts/repository.ts';
import { findAllStores, type StoreSummaryRow } from '../stores/repository.ts';

interface NameIndex {
  memberNamesById: Map<string, string>;
  storesById: Map<string, StoreSummaryRow>;
}

export async function loadNameIndex(db: OrgDatabase): Promise<NameIndex> {
  const members = await findMemberNames(db);
  const stores = await findAllStores(db);
  return {
    memberNamesById: new Map(members.map(({ memberId, memberName }) => [memberId, memberName])),
    storesById: new Map(stores.map((store) => [store.id, store])),
  };
}

function joinNames(
  shift: StoredShift,
  { memberNamesById, storesById }: NameIndex,
): ShiftRow | undefined {
  const store = storesById.get(shift.storeId);
  const memberName = memberNamesById.get(shift.memberId);
  const clockOutStoreName = shift.clockOutStoreId && storesById.get(shift.clockOutStoreId)?.name;
  const confirmedByName = shift.confirmedBy && memberNamesById.get(shift.confirmedBy);
  if (!store || !memberName || clockOutStoreName === undefined || confirmedByName === undefined) {
    return undefined;
  }
  const { name: storeName, timezone } = store;
  return Object.assign(shift, {
    memberName,
    storeName,
    timezone,
    clockOutStoreName,
    confirmedByName,
  });
}

/** Extends `shifts` in place. One that refers to a record newer than `nameIndex` is read again. */
export async function addShiftNames(
  db: OrgDatabase,
  shifts: StoredShift[],
  nameIndex: NameIndex,
): Promise<ShiftRow[]> {
  const rows: ShiftRow[] = [];
  for (const shift of shifts)
    rows.push(joinNames(shift, nameIndex) ?? (await getShift(db, shift.id)));
  return rows;
}
