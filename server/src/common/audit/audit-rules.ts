import { isDeepStrictEqual } from 'node:util';
import { AUDITED_ENTITIES, type AuditedEntity, type AuditedField } from './audited-entities.js';

export const CHANGE_ACTIONS = ['created', 'updated', 'deleted'] as const;

export type AuditedValues = Partial<Record<AuditedField, unknown>>;

export interface Change {
  entity: AuditedEntity;
  /** The record's name as users know it, such as a line's description or an invoice's number. */
  subject?: string | null;
  /** Absent for a created record. */
  before?: AuditedValues;
  /** Absent for a deleted record. */
  after?: AuditedValues;
  /** Lists the change in the job's activity. */
  jobId?: string | null;
  /** The log shows this customer's current name. Deleting the customer deletes the entry. */
  customerId?: string | null;
  /** Defaults to the garage of `jobId`, then of `customerId`, then of the actor. */
  garageId?: string;
}

interface FieldChange {
  name: AuditedField;
  oldValue: unknown;
  newValue: unknown;
}

export function getChangeAction({ before, after }: Change): (typeof CHANGE_ACTIONS)[number] {
  if (!before) {
    return 'created';
  }
  return after ? 'updated' : 'deleted';
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === false || isDeepStrictEqual(value, []);
}

/** For a created or deleted record, omits the fields that are null, false or an empty array. */
export function listFieldChanges({ entity, before, after }: Change): FieldChange[] {
  return AUDITED_ENTITIES[entity].fields
    .map((name) => ({ name, oldValue: before?.[name] ?? null, newValue: after?.[name] ?? null }))
    .filter(({ oldValue, newValue }) =>
      before && after
        ? !isDeepStrictEqual(oldValue, newValue)
        : !isEmptyValue(oldValue ?? newValue),
    );
}
