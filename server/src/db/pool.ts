import {
  createConnection,
  createPool,
  type Connection,
  type ConnectionOptions,
  type Pool,
} from 'mysql2/promise';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

function buildConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    // Password authentication without TLS needs the server's RSA key, which is safe to fetch only
    // where no third party can intercept the connection.
    allowPublicKeyRetrieval: LOOPBACK_HOSTS.includes(new URL(databaseUrl).hostname),
  };
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Opens one connection that accepts multi-statement scripts. */
export async function openScriptConnection(databaseUrl: string): Promise<Connection> {
  try {
    return await createConnection({
      ...buildConnectionOptions(databaseUrl),
      multipleStatements: true,
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to MySQL at ${new URL(databaseUrl).host} (${code}). ` +
        'Start MySQL, or set DATABASE_URL in the environment or in server/.env.',
      { cause: error },
    );
  }
}

/** Creates the connection pool, after checking that the database accepts a connection. */
export async function connectPool(databaseUrl: string): Promise<Pool> {
  const probeConnection = await openScriptConnection(databaseUrl);
  await probeConnection.end();

  const pool = createPool({
    ...buildConnectionOptions(databaseUrl),
    namedPlaceholders: true,
    // mysql2 would capture a stack trace before each query. `createDatabase` does so after a failure.
    trace: false,
    // BOOLEAN columns are TINYINT(1).
    typeCast: (field, readDefault) => {
      const value = readDefault();
      return field.type === 'TINY' && field.length === 1 && value !== null ? value === 1 : value;
    },
  });
  // Under REPEATABLE READ, a policy view fixes the snapshot before a row lock is granted, so checks
  // made after the lock would miss the previous lock holder's writes.
  pool.pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) connection.destroy();
    });
  });
  return pool;
}
