import type { Actor } from '../common/access/actor.js';
import { requireBillingPermission } from '../common/access/billing-permission.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import type { CustomerInput } from './customers.schemas.js';

type BillingTerms = Pick<CustomerInput, 'isTaxExempt' | 'paymentTermsDays'>;

/** A change from `storedTerms`, by default those of a new customer, needs the billing permission. */
export async function authorizeBillingTerms(
  client: DatabaseClient,
  actor: Actor,
  { isTaxExempt = false, paymentTermsDays = null }: BillingTerms,
  storedTerms: BillingTerms = { isTaxExempt: false, paymentTermsDays: null },
): Promise<void> {
  if (
    isTaxExempt !== storedTerms.isTaxExempt ||
    paymentTermsDays !== storedTerms.paymentTermsDays
  ) {
    const operation = `Setting isTaxExempt ${isTaxExempt} and paymentTermsDays ${paymentTermsDays}`;
    await requireBillingPermission(client, actor, operation);
  }
}
