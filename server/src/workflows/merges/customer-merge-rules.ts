import type { CustomerFields } from '../../customers/customers.schemas.js';

export function joinNotes(notes: (string | null)[]): string | null {
  return [...new Set(notes.filter(Boolean))].join('\n') || null;
}

export function hasDifferentAccounts(...customers: CustomerFields[]): boolean {
  return new Set(customers.flatMap(({ linkedUserId }) => linkedUserId ?? [])).size > 1;
}

/** The number that links an account ranks highest, because `alternatePhone` links nothing. */
function rankPhone({ phone, isPhoneUnconfirmed, linkedUserId }: CustomerFields): number {
  if (phone === null) {
    return 0;
  }
  if (isPhoneUnconfirmed) {
    return 1;
  }
  return linkedUserId ? 3 : 2;
}

/** `duplicate` fills the null fields of `customer`. Its remaining values are appended to `note`. */
export function mergeCustomerFields(
  customer: CustomerFields,
  duplicate: CustomerFields,
): CustomerFields {
  const { phone, isPhoneUnconfirmed } =
    rankPhone(duplicate) > rankPhone(customer) ? duplicate : customer;
  const [alternatePhone = null, ...otherPhones] = [
    ...new Set([
      customer.alternatePhone,
      customer.phone,
      duplicate.phone,
      duplicate.alternatePhone,
    ]),
  ].filter((number) => number !== null && number !== phone);
  const merged = {
    ...customer,
    phone,
    isPhoneUnconfirmed,
    alternatePhone,
    email: customer.email ?? duplicate.email,
    address: customer.address ?? duplicate.address,
    isTaxExempt: customer.isTaxExempt || duplicate.isTaxExempt,
    taxId: customer.taxId ?? duplicate.taxId,
    paymentTermsDays: customer.paymentTermsDays ?? duplicate.paymentTermsDays,
    linkedUserId: customer.linkedUserId ?? duplicate.linkedUserId,
    isSmsRefused: customer.isSmsRefused || duplicate.isSmsRefused,
    isArchived: customer.isArchived && duplicate.isArchived,
  };
  const otherValues = (['name', 'email', 'address', 'taxId'] as const)
    .filter((field) => duplicate[field] !== null && duplicate[field] !== merged[field])
    .map((field) => duplicate[field])
    .concat(otherPhones);
  const mergeNote = otherValues.length > 0 ? `Also on file: ${otherValues.join(', ')}` : null;
  return { ...merged, note: joinNotes([customer.note, duplicate.note, mergeNote]) };
}

/**
 * Returns the source whose `phone` the merge replaces and that no account has confirmed. That number
 * may be mistyped, so that another person holds the source's tracking links.
 */
export function findRevokedSource(
  sources: CustomerFields[],
  merged: CustomerFields,
): CustomerFields | undefined {
  return sources.find(
    ({ phone, linkedUserId }) => phone !== null && phone !== merged.phone && !linkedUserId,
  );
}
