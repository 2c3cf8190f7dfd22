import type { FakeHandlers } from '../handler.ts';

export const shiftEditingHandlers: FakeHandlers = {};
