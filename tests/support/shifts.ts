import { buildCorrectionRequest } from '@/dev/fake-api/fixtures/correctionRequests';
import { buildShift } from '@/dev/fake-api/fixtures/shifts';

import { backend } from './appTest';

/** Adds a closed shift on Thursday 5 November, the day before the tests' current date. */
export function addClosedShift(overrides = {}) {
  return backend.addShift({
    clockIn: '2026-11-05T09:00:00Z',
    clockOut: '2026-11-05T17:00:00Z',
    ...overrides,
  });
}

/** Adds the employee's request for 09:00 to 18:00 on that day: an edit of `storedShift`, or a missed shift. */
export function addCorrectionRequest({ storedShift, ...overrides } = {}) {
  const requestedShift = buildShift({
    member: backend.employee,
    store: backend.store,
    clockIn: '2026-11-05T09:00:00Z',
    clockOut: '2026-11-05T18:00:00Z',
  });
  const request = {
    ...buildCorrectionRequest({
      requestedShift,
      storedShift,
      reason: 'Stayed to cash up',
      createdAt: '2026-11-05T19:00:00Z',
    }),
    ...overrides,
  };
  backend.state.correctionRequests.unshift(request);
  return request;
}

/** Returns the request bodies of an operation, without those of dry runs. */
export function getSubmittedBodies(operationId) {
  return backend
    .getExchanges(operationId)
    .map(({ body }) => body)
    .filter(({ dryRun }) => !dryRun);
}
