import type { FakeHandlers } from '../handler.ts';

export const deliveryHandlers: FakeHandlers = {};
