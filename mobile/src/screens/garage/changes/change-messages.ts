import type { ChangeEntry, ChangeKind } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';

export const CHANGE_KIND_OPTIONS: { value: ChangeKind; label: string; icon: SolidIconName }[] = [
  { value: 'work', label: 'Work', icon: 'wrench' },
  { value: 'discount', label: 'Discounts', icon: 'percent' },
  { value: 'payment', label: 'Payments', icon: 'money-bill' },
  { value: 'invoice', label: 'Invoices', icon: 'file-invoice' },
  { value: 'approval', label: 'Approvals', icon: 'file-signature' },
  { value: 'assignment', label: 'Assignments', icon: 'user-gear' },
  { value: 'time', label: 'Hours', icon: 'stopwatch' },
  { value: 'catalog', label: 'Price lists', icon: 'tag' },
  { value: 'customer', label: 'Customers', icon: 'address-book' },
  { value: 'staff', label: 'Staff', icon: 'user-group' },
  { value: 'setting', label: 'Settings', icon: 'gear' },
];

type Verbs = Record<ChangeEntry['action'], string>;

const DEFAULT_VERBS: Verbs = { created: 'added', updated: 'changed', deleted: 'removed' };

const WORDING_BY_ENTITY: Record<ChangeEntry['entity'], { noun: string } & Partial<Verbs>> = {
  line: { noun: 'Line' },
  group: { noun: 'Group' },
  job: { noun: 'Job details' },
  discount: { noun: 'Discount', created: 'given' },
  estimate: { noun: 'Estimate', created: 'sent', updated: 'answered' },
  approval: { noun: 'Approval' },
  invoice: { noun: 'Invoice', created: 'issued', updated: 'voided' },
  credit_note: { noun: 'Credit note', created: 'issued' },
  payment: { noun: 'Payment', created: 'taken', updated: 'corrected' },
  deposit: { noun: 'Deposit', created: 'taken', deleted: 'kept as credit' },
  credit_allocation: { noun: 'Credit', created: 'used' },
  refund: { noun: 'Refund', created: 'given', updated: 'corrected' },
  assignment: { noun: 'Assignment' },
  time_entry: { noun: 'Time', updated: 'corrected' },
  part: { noun: 'Part' },
  service: { noun: 'Service' },
  history_import: { noun: 'Service history', created: 'imported' },
  imported_service: { noun: 'Imported history entry', deleted: 'deleted' },
  part_import: { noun: 'Parts', created: 'imported' },
  customer: { noun: 'Customer', deleted: 'deleted' },
  vehicle: { noun: 'Vehicle', deleted: 'deleted' },
  customer_import: { noun: 'Customers', created: 'imported' },
  staff: { noun: 'Staff access', created: 'started', deleted: 'ended' },
  invite: { noun: 'Invite', created: 'sent', deleted: 'cancelled' },
  garage: { noun: 'Settings' },
  location: { noun: 'Location' },
  checklist: { noun: 'Inspection checklist' },
};

export function formatChangeTitle({ entity, action }: ChangeEntry): string {
  const wording = { ...DEFAULT_VERBS, ...WORDING_BY_ENTITY[entity] };
  return `${wording.noun} ${wording[action]}`;
}

export function formatChangeAuthor({ byName, authorType }: ChangeEntry): string {
  return authorType === 'system' ? 'Automatic' : `By ${byName ?? 'the customer'}`;
}
