import { normalizeSearchText } from '../common/search-text.js';
import type { CustomerIdentity } from '../customers/customer-imports.repository.js';

type Identity = Omit<CustomerIdentity, 'id'>;

export function listNameWords(name: string): string[] {
  return name.split(/[\s,-]+/).map(normalizeSearchText);
}

/** Ignores word order, so "Berg, Tom" equals "Tom Berg". */
function getNameKey(name: string): string {
  return listNameWords(name).sort().join('');
}

/** Most specific first. A customer without any contact detail or plate has only a name key. */
function listIdentityKeys(identity: Identity): string[] {
  const { name, phone, alternatePhone, plateKeys, email, address } = identity;
  const nameKey = getNameKey(name);
  const details = [
    ...plateKeys.map((plateKey) => `plate:${plateKey}`),
    email?.toLowerCase(),
    phone,
    alternatePhone,
    address && `address:${normalizeSearchText(address)}`,
  ].filter(Boolean);
  return details.length > 0 ? details.map((detail) => `${nameKey} ${detail}`) : [nameKey];
}

/** Finds the customer of a row among the stored customers and those of earlier rows. */
export class CustomerIndex {
  private readonly customersByPhone = new Map<string, CustomerIdentity>();
  private readonly customersByKey = new Map<string, CustomerIdentity>();

  /** Makes `customer` retrievable by the details of `identity`. */
  addCustomer(customer: CustomerIdentity, identity: Identity = customer): void {
    if (customer.phone) {
      this.customersByPhone.set(customer.phone, customer);
    }
    for (const key of listIdentityKeys(identity)) {
      // A shared key selects the customer without a phone, who has no other index entry.
      if (!customer.phone || !this.customersByKey.has(key)) {
        this.customersByKey.set(key, customer);
      }
    }
  }

  /** True if `phone` is the primary phone of a customer with another name. */
  isPhoneOfOtherName(phone: string, name: string): boolean {
    const ownerName = this.customersByPhone.get(phone)?.name ?? name;
    return ownerName !== name && getNameKey(ownerName) !== getNameKey(name);
  }

  /** Matches the phone, or else the name with another detail unless the phones differ. */
  findCustomer(identity: Identity): CustomerIdentity | undefined {
    const { phone, alternatePhone } = identity;
    return (
      this.customersByPhone.get(phone ?? '') ??
      listIdentityKeys(identity)
        .flatMap((key) => this.customersByKey.get(key) ?? [])
        .find(
          (customer) =>
            !phone ||
            !customer.phone ||
            customer.phone === alternatePhone ||
            customer.alternatePhone === phone,
        )
    );
  }
}
