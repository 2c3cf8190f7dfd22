import { expect } from 'vitest';

import { addShiftNames, loadNameIndex } from '../../src/modules/reports/shiftNameService.ts';
import { test } from '../support/apiTest.ts';
import { createTestStore } from '../support/builders.ts';
import { createClosedShift } from '../support/shifts.ts';

test('names a store that was added after the export started', async ({
  business,
  organisation,
}) => {
  const nameIndex = await organisation.runInScope(loadNameIndex);
  const store = await createTestStore(organisation, { name: 'Market' });
  const shift = await createClosedShift(business, { store });

  const rows = await organisation.runInScope((db) =>
    addShiftNames(db, [{ ...shift, storeName: undefined }], nameIndex),
  );

  expect(rows).toMatchObject([{ id: shift.id, storeName: 'Market' }]);
});
