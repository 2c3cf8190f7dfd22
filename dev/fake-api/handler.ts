import type { Caller } from '../../server/src/domain/access.ts';
import { createNotFoundError } from '../../server/src/domain/apiError.ts';
import type { LiveEvent } from '../../server/src/live/schemas.ts';

import type { FakeMember, FakeState } from './state.ts';

export interface FakeCaller extends Caller {
  member: FakeMember;
}

export interface FakeRequest {
  state: FakeState;
  now: Date;
  params: unknown;
  query: unknown;
  body: unknown;
  bearerToken: string;
  /** Throws unless the request has the access token of an active member. */
  getCaller: () => FakeCaller;
  publishEvent: (event: LiveEvent) => void;
}

/** By operationId. A handler returns the reply body or throws an ApiError. */
export type FakeHandlers = Record<string, (request: FakeRequest) => unknown>;

export function getRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw createNotFoundError('Record', id);
  return record;
}
