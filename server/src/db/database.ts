import type { Connection, QueryResult, QueryValues, ResultSetHeader } from 'mysql2/promise';

/**
 * A query-only handle: it cannot begin or end a transaction. SQL refers to the properties of
 * `parameters` as `:name`. An array expands to a list, and an array of arrays to rows.
 */
export interface Database {
  queryRows<Row>(sql: string, parameters?: object): Promise<Row[]>;
  queryFirstRow<Row>(sql: string, parameters?: object): Promise<Row | undefined>;
  /** Runs an INSERT, UPDATE or DELETE and returns the number of matched rows. */
  executeWrite(sql: string, parameters?: object): Promise<number>;
}

/** A handle whose policy views expose one organisation. `:orgId` is bound in every statement. */
export interface OrgDatabase extends Database {
  orgId: string;
}

/** `onWrite` is called after each statement that is not a query. */
export function createDatabase(
  connection: Pick<Connection, 'query'>,
  boundParameters?: object,
  onWrite?: () => void,
): Database {
  async function runQuery(sql: string, parameters?: object): Promise<QueryResult> {
    const values: QueryValues = { ...parameters, ...boundParameters };
    try {
      const [result] = await connection.query(sql, values);
      if (!Array.isArray(result)) onWrite?.();
      return result;
    } catch (error) {
      if (error instanceof Error) Error.captureStackTrace(error);
      throw error;
    }
  }

  async function queryRows<Row>(sql: string, parameters?: object): Promise<Row[]> {
    return (await runQuery(sql, parameters)) as Row[];
  }

  async function queryFirstRow<Row>(sql: string, parameters?: object): Promise<Row | undefined> {
    return (await queryRows<Row>(sql, parameters))[0];
  }

  async function executeWrite(sql: string, parameters?: object): Promise<number> {
    return ((await runQuery(sql, parameters)) as ResultSetHeader).affectedRows;
  }

  return { queryRows, queryFirstRow, executeWrite };
}
