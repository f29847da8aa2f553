import type { DatabaseClient } from '../database/database-client.js';
import { ApiError } from '../errors/api-error.js';
import type { Actor } from './actor.js';

/** False for a mechanic of a garage without `canMechanicsBill`. */
export async function hasBillingPermission(
  client: DatabaseClient,
  { userId }: Actor,
): Promise<boolean> {
  const rowCount = await client.executeStatement(
    {
      name: 'has_billing_permission',
      text: `SELECT FROM staff_members JOIN garages ON garages.id = garage_id
       WHERE user_id = $1 AND role = 'mechanic' AND NOT can_mechanics_bill`,
    },
    [userId],
  );
  return rowCount === 0;
}

/** The error names `operation`. */
export async function requireBillingPermission(
  client: DatabaseClient,
  actor: Actor,
  operation: string,
): Promise<void> {
  if (!(await hasBillingPermission(client, actor))) {
    throw new ApiError(
      'BILLING_RESTRICTED',
      `${operation} is denied: userId ${actor.userId} has role mechanic, and canMechanicsBill is false`,
    );
  }
}
