import {
  hasBillingPermission,
  requireBillingPermission,
} from '../../common/access/billing-permission.repository.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../jobs.repository.js';
import type { LineItemInput, LineItemUpdate } from './line-items.schemas.js';
import { hasApproval, hasUnitPriceChange, isBillingEdit } from './line-permission-rules.js';
import type { LineRow } from './line-rules.js';
import { hasListPrice } from './list-prices.repository.js';

/** All staff may add a taxable line at its list price, or an uncatalogued one at `unitPrice` 0. */
export async function authorizeLineCreation(
  client: DatabaseClient,
  staff: Staff,
  job: JobRow,
  input: LineItemInput,
): Promise<void> {
  const isUnpriced = input.unitPrice === 0 && !input.partId && !input.serviceId;
  if (input.taxable === false || !(isUnpriced || (await hasListPrice(client, job, input)))) {
    await requireBillingPermission(client, staff, `Pricing a line of jobId ${job.id}`);
  }
}

/** A part's price of 0 counts as missing, because all staff may create such a part. */
export async function isUnpricedInput(
  client: DatabaseClient,
  staff: Staff,
  { unitPrice, serviceId }: LineItemInput,
): Promise<boolean> {
  return unitPrice === 0 && !serviceId && !(await hasBillingPermission(client, staff));
}

/** Only staff with the billing permission can confirm a `unitPrice` of 0. */
export async function isUnpricedAfterUpdate(
  client: DatabaseClient,
  staff: Staff,
  line: LineRow,
  { unitPrice, ratePct }: LineItemUpdate,
): Promise<boolean> {
  if (!line.isUnpriced || unitPrice || ratePct) {
    return false;
  }
  return unitPrice === undefined || !(await hasBillingPermission(client, staff));
}

export async function authorizeLineEdit(
  client: DatabaseClient,
  staff: Staff,
  job: JobRow,
  { lines, line, editedLine }: { lines: LineRow[]; line: LineRow; editedLine: LineRow },
): Promise<void> {
  if (
    isBillingEdit(lines, line, editedLine) ||
    (hasUnitPriceChange(line, editedLine) && !(await hasListPrice(client, job, editedLine)))
  ) {
    await requireBillingPermission(client, staff, `Repricing lineItemId ${line.id}`);
  }
}

export async function authorizeLineRemoval(
  client: DatabaseClient,
  staff: Staff,
  removedLines: LineRow[],
): Promise<void> {
  const line = removedLines.find(hasApproval);
  if (line) {
    await requireBillingPermission(client, staff, `Removing the approved lineItemId ${line.id}`);
  }
}
