/**
 * The account that sees a job or booking, given its joined `customers` and `vehicles` rows. A linked
 * customer's vehicle has no link only after the owner deleted it, which also hides its records.
 * A quote without a vehicle is visible to its customer's account.
 */
export const RECORD_OWNER_ID = `CASE
  WHEN vehicles.linked_vehicle_id IS NOT NULL OR vehicles.garage_customer_id IS DISTINCT FROM customers.id
  THEN customers.linked_user_id END`;

/** True if `RECORD_OWNER_ID` is $1. The first condition selects the index. */
export const IS_OWN_RECORD = `customers.linked_user_id = $1 AND ${RECORD_OWNER_ID} IS NOT NULL`;

/** That account's row for the vehicle. Null if the vehicle belongs to another person. */
export const OWNER_VEHICLE_ID = `(SELECT id FROM vehicles AS linked
  WHERE linked.id = vehicles.linked_vehicle_id AND linked.owner_user_id = customers.linked_user_id)`;

/** True unless `jobIdColumn` names a job of someone other than the owner of the `vehicles` row. */
export function createOwnJobCondition(jobIdColumn: string): string {
  return `(${jobIdColumn} IS NULL OR get_job_user_id(${jobIdColumn}) = vehicles.owner_user_id)`;
}
