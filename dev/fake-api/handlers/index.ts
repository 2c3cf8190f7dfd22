import type { FakeHandlers } from '../handler.ts';

import { accountHandlers } from './account.ts';
import { authHandlers } from './auth.ts';
import { clockHandlers } from './clock.ts';
import { correctionRequestHandlers } from './correctionRequests.ts';
import { dashboardHandlers } from './dashboard.ts';
import { deliveryHandlers } from './deliveries.ts';
import { deliverySubmissionHandlers } from './deliverySubmission.ts';
import { financeHandlers } from './finance.ts';
import { kioskHandlers } from './kiosks.ts';
import { memberHandlers } from './members.ts';
import { payrollHandlers } from './payroll.ts';
import { reportHandlers } from './reports.ts';
import { shiftEditingHandlers } from './shiftEditing.ts';
import { shiftHandlers } from './shifts.ts';
import { storeHandlers } from './stores.ts';

export const fakeHandlers: FakeHandlers = {
  ...accountHandlers,
  ...authHandlers,
  ...clockHandlers,
  ...correctionRequestHandlers,
  ...dashboardHandlers,
  ...deliveryHandlers,
  ...deliverySubmissionHandlers,
  ...financeHandlers,
  ...kioskHandlers,
  ...memberHandlers,
  ...payrollHandlers,
  ...reportHandlers,
  ...shiftEditingHandlers,
  ...shiftHandlers,
  ...storeHandlers,
  getHealth: () => ({ status: 'ok' }),
};
