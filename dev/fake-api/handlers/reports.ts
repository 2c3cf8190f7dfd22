import type { FakeHandlers } from '../handler.ts';

export const reportHandlers: FakeHandlers = {};
