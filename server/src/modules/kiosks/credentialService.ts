import { runInOrgTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../domain/apiError.ts';
import { parseKioskOrgId } from '../../domain/kioskCredential.ts';
import { hashToken } from '../../domain/secretToken.ts';
import type { OrgContext } from '../auth/callerService.ts';

import { findKioskByCredential, updateKioskLastSeen, type KioskRow } from './repository.ts';

export interface KioskContext extends OrgContext {
  kiosk: KioskRow;
}

function createCredentialError(): ApiError {
  return new ApiError('INVALID_KIOSK_CREDENTIAL', 'The kiosk credential is unknown or revoked');
}

/** Authenticates `credential`, records the request's time and runs `callback` in its organisation. */
export async function runAsKiosk<Result>(
  { pool, timeSource }: Dependencies,
  credential: string,
  callback: (context: KioskContext) => Promise<Result>,
): Promise<Result> {
  const now = timeSource.getCurrentTime();
  const orgId = parseKioskOrgId(credential);
  if (!orgId) throw createCredentialError();

  return runInOrgTransaction(pool, orgId, async (db) => {
    const kiosk = await findKioskByCredential(db, hashToken(credential));
    if (!kiosk || !(await updateKioskLastSeen(db, kiosk.id, now))) throw createCredentialError();
    return callback({ db, now, kiosk });
  });
}
