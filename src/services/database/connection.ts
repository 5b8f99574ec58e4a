export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection that does one thing at a time. */
export interface Connection {
  all<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
  first<Row>(source: string, ...params: SqlValue[]): Promise<Row | null>;
  /** For a query whose one value is `json`: thousands of rows cross from SQLite several times faster so. */
  json<Value>(source: string, ...params: SqlValue[]): Promise<Value>;
  run(source: string, ...params: SqlValue[]): Promise<void>;
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** Queues all work, because a transaction would absorb any statement that ran beside it. */
export function connect(sql: Sql): Connection {
  let queue: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  };
  const all = <Row>(source: string, ...params: SqlValue[]): Promise<Row[]> =>
    inTurn(() => sql.getAllAsync<Row>(source, params));

  return {
    all,
    first: async <Row>(source: string, ...params: SqlValue[]) =>
      (await all<Row>(source, ...params))[0] ?? null,
    json: async (source, ...params) => JSON.parse((await all<{ json: string }>(source, ...params))[0].json),
    run: async (source, ...params) => void (await inTurn(() => sql.runAsync(source, params))),
    transaction: (work) =>
      inTurn(async () => {
        await sql.execAsync('BEGIN');
        try {
          const result = await work(sql);
          await sql.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and this failure would hide the cause.
          await sql.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
