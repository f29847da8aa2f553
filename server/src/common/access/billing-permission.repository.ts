import type { DatabaseClient } from '../database/database-client.js';
import { ApiError } from '../errors/api-error.js';
import type { Actor } from './actor.js';

/** Rejects a mechanic of a garage without `canMechanicsBill`. The error names `operation`. */
export async function requireBillingPermission(
  client: DatabaseClient,
  { userId }: Actor,
  operation: string,
): Promise<void> {
  const rowCount = await client.executeStatement(
    `SELECT FROM staff_members JOIN garages ON garages.id = garage_id
     WHERE user_id = $1 AND role = 'mechanic' AND NOT can_mechanics_bill`,
    [userId],
  );
  if (rowCount > 0) {
    throw new ApiError(
      'BILLING_RESTRICTED',
      `${operation} is denied: userId ${userId} has role mechanic, and canMechanicsBill is false`,
    );
  }
}
