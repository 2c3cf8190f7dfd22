import type { FakeHandlers } from '../handler.ts';

export const payrollHandlers: FakeHandlers = {};
