import type { DatabaseClient } from '../../../common/database/database-client.js';
import { FieldError, requireFound } from '../../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../../common/errors/unique-violation.js';
import type { Supplier, SupplierInput } from './suppliers.schemas.js';

type SupplierRow = Supplier & { isArchived: boolean };

export const SUPPLIER_JSON = `json_build_object('id', suppliers.id, 'name', suppliers.name,
  'phone', suppliers.phone, 'email', suppliers.email)`;

function mapDuplicateName(name: string): (error: unknown) => never {
  const message = `The garage already has a supplier with name ${name}`;
  return mapUniqueViolation(
    'suppliers_name_key',
    new FieldError('DUPLICATE_SUPPLIER_NAME', 'name', message),
  );
}

export function listSuppliers(client: DatabaseClient, garageId: string): Promise<Supplier[]> {
  return client.queryRows(
    'SELECT * FROM suppliers WHERE garage_id = $1 AND NOT is_archived ORDER BY lower(name)',
    [garageId],
  );
}

/** Throws NOT_FOUND for an archived supplier too. */
export async function requireSupplier(
  client: DatabaseClient,
  garageId: string,
  supplierId: string,
): Promise<Supplier> {
  const supplier = await client.queryOptionalRow<Supplier>(
    'SELECT * FROM suppliers WHERE garage_id = $1 AND id = $2 AND NOT is_archived',
    [garageId, supplierId],
  );
  return requireFound(supplier, 'supplier', { supplierId });
}

export function lockSupplier(
  client: DatabaseClient,
  garageId: string,
  supplierId: string,
): Promise<SupplierRow | undefined> {
  return client.queryOptionalRow(
    'SELECT * FROM suppliers WHERE garage_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [garageId, supplierId],
  );
}

export function insertSupplier(
  client: DatabaseClient,
  garageId: string,
  { name, phone, email }: SupplierInput,
): Promise<Supplier> {
  return client
    .queryRow<Supplier>(
      'INSERT INTO suppliers (garage_id, name, phone, email) VALUES ($1, $2, $3, $4) RETURNING *',
      [garageId, name, phone, email],
    )
    .catch(mapDuplicateName(name));
}

export function updateSupplier(
  client: DatabaseClient,
  { id, name, phone, email, isArchived }: SupplierRow,
): Promise<Supplier> {
  return client
    .queryRow<Supplier>(
      'UPDATE suppliers SET name = $2, phone = $3, email = $4, is_archived = $5 WHERE id = $1 RETURNING *',
      [id, name, phone, email, isArchived],
    )
    .catch(mapDuplicateName(name));
}

/** A target with `partId` assigns the supplier to that part, and so to all of its lines. */
export async function upsertSupplierAssignments(
  client: DatabaseClient,
  supplierId: string,
  targets: { partId: string | null; lineItemId: string | null }[],
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO supplier_assignments (part_id, line_item_id, supplier_id)
     SELECT DISTINCT "partId", CASE WHEN "partId" IS NULL THEN "lineItemId" END, $1::uuid
     FROM json_to_recordset($2) AS ("partId" uuid, "lineItemId" uuid)
     ORDER BY 1, 2
     ON CONFLICT (target_id) DO UPDATE SET supplier_id = excluded.supplier_id`,
    [supplierId, JSON.stringify(targets)],
  );
}
