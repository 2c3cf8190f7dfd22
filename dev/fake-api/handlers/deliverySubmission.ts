import type { FakeHandlers } from '../handler.ts';

export const deliverySubmissionHandlers: FakeHandlers = {};
