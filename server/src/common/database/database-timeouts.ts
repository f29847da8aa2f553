export interface DatabaseTimeouts {
  /** The wait for a lock, and for a partition's next free transaction. */
  lockMs: number;
  statementMs: number;
  /** The pause between two statements of a transaction. */
  idleTransactionMs: number;
  /** Above `statementMs`, so it expires only if PostgreSQL does not answer. */
  clientMs: number;
}

/** `clientMs` is below the app's request timeout of 15 seconds. */
export const REQUEST_TIMEOUTS: DatabaseTimeouts = {
  lockMs: 5000,
  statementMs: 10_000,
  idleTransactionMs: 30_000,
  clientMs: 12_000,
};

/** For work whose duration grows with a garage's data. */
export const BULK_TIMEOUTS: DatabaseTimeouts = {
  lockMs: 30_000,
  statementMs: 120_000,
  idleTransactionMs: 120_000,
  clientMs: 125_000,
};

/** For commands such as `migrate`. PostgreSQL and pg both read 0 as no timeout. */
export const NO_TIMEOUTS: DatabaseTimeouts = {
  lockMs: 0,
  statementMs: 0,
  idleTransactionMs: 0,
  clientMs: 0,
};

export function createTimeoutSql(scope: 'SESSION' | 'LOCAL', timeouts: DatabaseTimeouts): string {
  return `SET ${scope} lock_timeout = ${timeouts.lockMs};
    SET ${scope} statement_timeout = ${timeouts.statementMs};
    SET ${scope} idle_in_transaction_session_timeout = ${timeouts.idleTransactionMs}`;
}
