import pg from 'pg';
import type { Actor } from '../access/actor.js';
import type { Clock } from '../clock.js';
import { createTimeoutSql, type DatabaseTimeouts } from './database-timeouts.js';

/**
 * A connection keeps the plan of a named statement after five executions. Name only frequent reads and
 * writes by key, because the best plan of a list depends on its parameters. It must list the columns
 * of its result: with `*`, it fails after a migration has added one.
 */
type Statement = string | { name: string; text: string };

type BatchWriter<Item> = (client: DatabaseClient, items: Item[]) => Promise<void>;

const keysByColumnName = new Map<string, string>();

function convertToCamelCase(columnName: string): string {
  let key = keysByColumnName.get(columnName);
  if (key === undefined) {
    key = columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
    keysByColumnName.set(columnName, key);
  }
  return key;
}

/** For a row that a statement returns inside a JSON column. Nested values keep their keys. */
export function convertRowKeys<Row>(row: object): Row {
  return Object.fromEntries(
    Object.entries(row).map(([columnName, value]) => [convertToCamelCase(columnName), value]),
  ) as Row;
}

/** Runs SQL on the pool or inside one transaction. Column names are returned in camelCase. */
export class DatabaseClient {
  private readonly batches = new Map<BatchWriter<never>, unknown[]>();
  private queryOptions: Pick<pg.ClientConfig, 'query_timeout'> = {};

  constructor(
    private readonly connection: pg.Pool | pg.PoolClient,
    readonly actor: Actor,
    readonly clock: Clock,
  ) {}

  async queryRows<Row>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    const result = await this.connection.query<unknown[]>({
      rowMode: 'array',
      ...this.createQuery(statement, values),
    });
    const keys = result.fields.map((field) => convertToCamelCase(field.name));
    return result.rows.map((columnValues) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, index) => {
        row[key] = columnValues[index];
      });
      return row as Row;
    });
  }

  async queryOptionalRow<Row>(
    statement: Statement,
    values: unknown[] = [],
  ): Promise<Row | undefined> {
    const [row] = await this.queryRows<Row>(statement, values);
    return row;
  }

  /** For a statement that always returns a row, such as an aggregate or `INSERT ... RETURNING`. */
  async queryRow<Row>(statement: Statement, values: unknown[] = []): Promise<Row> {
    const row = await this.queryOptionalRow<Row>(statement, values);
    if (row === undefined) {
      throw new Error(`Expected one row, received none: ${JSON.stringify(statement)}`);
    }
    return row;
  }

  async hasRows(sql: string, values: unknown[]): Promise<boolean> {
    return (await this.executeStatement(sql, values)) > 0;
  }

  /** Returns the number of affected rows. */
  async executeStatement(statement: Statement, values: unknown[] = []): Promise<number> {
    const result = await this.connection.query(this.createQuery(statement, values));
    return result.rowCount ?? 0;
  }

  /** Replaces the connection's timeouts until the transaction ends. */
  async setTransactionTimeouts(timeouts: DatabaseTimeouts): Promise<void> {
    await this.executeStatement(createTimeoutSql('LOCAL', timeouts));
    this.queryOptions = { query_timeout: timeouts.clientMs };
  }

  /** A transaction calls `writeBatch` once before COMMIT, with all items. The pool calls it now. */
  async addToBatch<Item>(writeBatch: BatchWriter<Item>, items: Item[]): Promise<void> {
    if (items.length === 0) {
      return;
    }
    if (this.connection instanceof pg.Pool) {
      return writeBatch(this, items);
    }
    const batch = this.batches.get(writeBatch) ?? [];
    items.forEach((item) => batch.push(item));
    this.batches.set(writeBatch, batch);
  }

  async flushBatches(): Promise<void> {
    for (const [writeBatch, items] of this.batches) {
      this.batches.delete(writeBatch);
      await writeBatch(this, items as never[]);
    }
  }

  private createQuery(statement: Statement, values: unknown[]): pg.QueryConfig {
    const query = typeof statement === 'string' ? { text: statement } : statement;
    return { values, ...query, ...this.queryOptions };
  }
}
