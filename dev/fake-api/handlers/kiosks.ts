import type { FakeHandlers } from '../handler.ts';

export const kioskHandlers: FakeHandlers = {};
