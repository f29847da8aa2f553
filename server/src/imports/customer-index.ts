import { normalizeSearchText } from '../common/search-text.js';
import type { CustomerIdentity } from '../customers/customer-imports.repository.js';

/** What `CustomerIndex` compares of a customer or a row. */
interface IdentityKeys extends Pick<CustomerIdentity, 'phone' | 'alternatePhone'> {
  /** Most specific first. A customer without any contact detail or plate has only a name key. */
  detailKeys: string[];
}

export function listNameWords(name: string): string[] {
  return name.split(/[\s,-]+/).map(normalizeSearchText);
}

/** Ignores word order, so "Berg, Tom" equals "Tom Berg". */
export function getNameKey(name: string): string {
  return listNameWords(name).sort().join('');
}

export function createIdentityKeys(identity: CustomerIdentity): IdentityKeys {
  const { name, phone, alternatePhone, plateKeys, email, address } = identity;
  const nameKey = getNameKey(name);
  const details = [
    ...plateKeys.map((plateKey) => `plate:${plateKey}`),
    email?.toLowerCase(),
    phone,
    alternatePhone,
    address && `address:${normalizeSearchText(address)}`,
  ].filter(Boolean);
  const detailKeys =
    details.length > 0 ? details.map((detail) => `${nameKey} ${detail}`) : [nameKey];
  return { phone, alternatePhone, detailKeys };
}

/** Finds the customer of a row among the stored customers and those of earlier rows. */
export class CustomerIndex {
  private readonly customersByPhone = new Map<string, CustomerIdentity>();
  private readonly customersByKey = new Map<string, CustomerIdentity>();

  /** Makes `customer` retrievable by its phone and by `detailKeys`. */
  addCustomer(customer: CustomerIdentity, { detailKeys }: IdentityKeys): void {
    if (customer.phone) {
      this.customersByPhone.set(customer.phone, customer);
    }
    for (const key of detailKeys) {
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
  findCustomer({ phone, alternatePhone, detailKeys }: IdentityKeys): CustomerIdentity | undefined {
    return (
      this.customersByPhone.get(phone ?? '') ??
      detailKeys
        .map((key) => this.customersByKey.get(key))
        .find(
          (customer) =>
            customer &&
            (!phone ||
              !customer.phone ||
              customer.phone === alternatePhone ||
              customer.alternatePhone === phone),
        )
    );
  }
}
