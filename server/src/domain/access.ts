import { ApiError } from './apiError.ts';

export const ALL_ROLES = ['owner', 'manager', 'employee'] as const;
export type Role = (typeof ALL_ROLES)[number];

/** The authenticated member, as the database describes them at the time of the request. */
export interface Caller {
  authSessionId: string;
  accountId: string;
  memberId: string;
  role: Role;
  /** The stores to which the member is assigned. */
  storeIds: string[];
}

/** The member and the stores that a shift, delivery or live event concerns. */
interface RecordScope {
  memberId: string;
  storeIds: (string | null)[];
}

type StoreAccess = Pick<Caller, 'role' | 'storeIds'>;

export function canManageStore({ role, storeIds }: StoreAccess, storeId: string): boolean {
  return role === 'owner' || (role === 'manager' && storeIds.includes(storeId));
}

/** Every action that needs a store's manager fails with FORBIDDEN, also on an unreadable record. */
export function assertCanManageStore(caller: StoreAccess, storeId: string): void {
  if (!canManageStore(caller, storeId)) {
    throw new ApiError('FORBIDDEN', `The caller does not manage store (${storeId})`);
  }
}

/** Members read their own records, managers also those of their stores, and owners all records. */
export function canReadRecord(caller: Caller, scope: RecordScope): boolean {
  return (
    caller.role === 'owner' ||
    caller.memberId === scope.memberId ||
    scope.storeIds.some((storeId) => storeId !== null && canManageStore(caller, storeId))
  );
}
