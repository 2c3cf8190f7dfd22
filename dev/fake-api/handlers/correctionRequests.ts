import type { FakeHandlers } from '../handler.ts';

export const correctionRequestHandlers: FakeHandlers = {};
