import type { FakeHandlers } from '../handler.ts';
import { authHandlers } from './auth.ts';
import { clockHandlers } from './clock.ts';
import { shiftHandlers } from './shifts.ts';
import { storeHandlers } from './stores.ts';

export const fakeHandlers: FakeHandlers = {
  ...authHandlers,
  ...clockHandlers,
  ...shiftHandlers,
  ...storeHandlers,
  getHealth: () => ({ status: 'ok' }),
};
