import { createDatabase } from '../../server/src/db/database.ts';
import { generateId } from '../../server/src/db/ids.ts';
import { runInOrgTransaction } from '../../server/src/db/transaction.ts';
import type { Dependencies } from '../../server/src/dependencies.ts';

import { MAIN_BUSINESS, SECOND_BUSINESS } from './businesses.ts';
import { seedDeliveries } from './seedDeliveries.ts';
import { seedFinance } from './seedFinance.ts';
import { seedKiosk } from './seedKiosk.ts';
import { seedOrganisation } from './seedOrganisation.ts';
import { seedPayPeriods } from './seedPayPeriods.ts';
import { seedShiftChanges } from './seedShiftChanges.ts';
import { seedShifts } from './seedShifts.ts';
import { seedTeam } from './seedTeam.ts';

/**
 * Adds the demo businesses with their history up to `now`. Returns false and changes nothing if the
 * database has any organisation, so that test logins never appear beside real data.
 */
export async function seedDatabase(pool: Dependencies['pool'], now: Date): Promise<boolean> {
  if (await createDatabase(pool).queryFirstRow('SELECT org_id FROM base_organisations LIMIT 1'))
    return false;

  for (const business of [SECOND_BUSINESS, MAIN_BUSINESS]) {
    await runInOrgTransaction(pool, generateId(), async (db) => {
      const context = await seedOrganisation({ db, now }, business);
      await seedShifts(context);
      await seedFinance(context);
      if (business === MAIN_BUSINESS) {
        await seedShiftChanges(context);
        await seedTeam(context);
      }
      await seedDeliveries(context);
      await seedKiosk(context);
      await seedPayPeriods(context);
    });
  }
  return true;
}
