import type { FakeHandlers } from '../handler.ts';

export const accountHandlers: FakeHandlers = {};
