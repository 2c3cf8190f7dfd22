import { generateKioskCredential } from '../../server/src/domain/kioskCredential.ts';
import { hashToken } from '../../server/src/domain/secretToken.ts';
import { addToInstant } from '../../server/src/domain/storeTime.ts';
import { insertKiosk, updateKioskLastSeen } from '../../server/src/modules/kiosks/repository.ts';

import { HISTORY_DAY_COUNT, type SeedContext } from './seedContext.ts';

/** Adds a kiosk at the first manager's store. No device holds its credential, so it goes offline. */
export async function seedKiosk({ db, now, members }: SeedContext): Promise<void> {
  const manager = members.find(({ role }) => role === 'manager');
  const storeId = manager?.storeIds[0];
  if (!manager || !storeId) return;

  const credentialHash = hashToken(generateKioskCredential(db.orgId));
  const kiosk = await insertKiosk(
    db,
    { storeId, name: 'Staff room tablet', createdBy: manager.id, credentialHash },
    addToInstant(now, { days: -HISTORY_DAY_COUNT }),
  );
  await updateKioskLastSeen(db, kiosk.id, now);
}
