import { expect } from 'vitest';

import { createDatabase } from '../../src/db/database.ts';

export function runConcurrently(callCount, callback) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}

export function getSortedStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}

/** Waits until `statementCount` running statements match the LIKE pattern `sqlPattern`. */
export function waitForBlockedStatements(server, sqlPattern, statementCount = 1) {
  const findStatements = () =>
    createDatabase(server.pool).queryRows(
      `SELECT id FROM information_schema.processlist
       WHERE db = DATABASE() AND id <> CONNECTION_ID() AND info LIKE :sqlPattern`,
      { sqlPattern },
    );
  return expect.poll(findStatements).toHaveLength(statementCount);
}
