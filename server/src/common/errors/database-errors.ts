import { z } from 'zod';

/** SQLSTATE and socket codes of a lost connection. pg's own errors have only a message. */
const connectionErrorSchema = z.union([
  z.object({
    code: z.string().regex(/^(08|25P03|57P|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/),
  }),
  z.object({
    message: z
      .string()
      .regex(/Connection terminated|not queryable|trying to connect|Query read timeout/),
  }),
]);

/** The SQLSTATE codes of `lock_timeout`, `statement_timeout` and `deadlock_timeout`. */
const timeoutErrorSchema = z.object({ code: z.enum(['55P03', '57014', '40P01']) });

export function isConnectionError(error: unknown): boolean {
  return connectionErrorSchema.safeParse(error).success;
}

export function isDatabaseTimeout(error: unknown): boolean {
  return timeoutErrorSchema.safeParse(error).success;
}
