import { canManageStore, type Caller } from './access.ts';
import type { ErrorCode } from './errorCodes.ts';

interface ConfirmableShift {
  memberId: string;
  storeId: string;
  status: string;
  closedStale: boolean;
}

/** Returns the reason why `caller` may not confirm `shift`, or undefined if they may. */
export function findConfirmationErrorCode(
  caller: Caller,
  shift: ConfirmableShift,
): ErrorCode | undefined {
  if (!canManageStore(caller, shift.storeId)) return 'FORBIDDEN';
  if (shift.status !== 'closed') return 'SHIFT_NOT_CLOSED';
  if (caller.role === 'owner') return undefined;
  if (shift.memberId === caller.memberId) return 'OWN_SHIFT';
  return shift.closedStale ? 'SHIFT_NEEDS_ATTENTION' : undefined;
}

export function canConfirmShift(caller: Caller, shift: ConfirmableShift): boolean {
  return findConfirmationErrorCode(caller, shift) === undefined;
}
