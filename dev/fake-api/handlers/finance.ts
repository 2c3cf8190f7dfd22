import type { FakeHandlers } from '../handler.ts';

export const financeHandlers: FakeHandlers = {};
