import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';

import { getDatabaseName } from '../../db/pool.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../domain/apiError.ts';
import { hashToken } from '../../domain/secretToken.ts';

const LIMIT_WINDOW_SECONDS = 15 * 60;

/** The limits per IP address are high because all the phones of a shop can share one address. */
const MAX_ATTEMPT_COUNTS = {
  passwordByEmail: 10,
  passwordByIp: 200,
  resetByEmail: 5,
  resetByIp: 100,
};
type LimitName = keyof typeof MAX_ATTEMPT_COUNTS;

interface AttemptSource {
  email: string;
  clientIp: string;
}

/** The counters are in MySQL, so all server processes share them. */
function createLimiter({ config, pool }: Dependencies, limitName: LimitName): RateLimiterMySQL {
  return new RateLimiterMySQL({
    storeClient: pool.pool,
    storeType: 'pool',
    dbName: getDatabaseName(config.DATABASE_URL),
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: MAX_ATTEMPT_COUNTS[limitName],
    duration: LIMIT_WINDOW_SECONDS,
  });
}

async function countAttempt(
  dependencies: Dependencies,
  limitName: LimitName,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, limitName).consume(hashToken(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
    throw new ApiError(
      'TOO_MANY_ATTEMPTS',
      `Attempt limit reached; retry in ${retryAfterSeconds} s`,
    );
  }
}

/**
 * Runs `checkPassword`, which throws for a wrong password, unless the source has failed too often.
 * The attempt is counted first, so that parallel guesses cannot exceed the limit, and is refunded
 * on success. The limiter takes its own pool connections: do not call this inside a transaction.
 */
export async function limitPasswordAttempts<Result>(
  dependencies: Dependencies,
  { email, clientIp }: AttemptSource,
  checkPassword: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(dependencies, 'passwordByIp', clientIp);
  await countAttempt(dependencies, 'passwordByEmail', email);
  const result = await checkPassword();
  await createLimiter(dependencies, 'passwordByIp').reward(hashToken(clientIp));
  await clearPasswordAttempts(dependencies, email);
  return result;
}

export async function clearPasswordAttempts(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  await createLimiter(dependencies, 'passwordByEmail').delete(hashToken(email));
}

export async function countResetRequest(
  dependencies: Dependencies,
  { email, clientIp }: AttemptSource,
): Promise<void> {
  await countAttempt(dependencies, 'resetByIp', clientIp);
  await countAttempt(dependencies, 'resetByEmail', email);
}
