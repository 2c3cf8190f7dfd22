import type { FakeHandlers } from '../handler.ts';

export const memberHandlers: FakeHandlers = {};
