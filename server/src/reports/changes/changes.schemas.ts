import { z } from 'zod';
import { CHANGE_ACTIONS } from '../../common/audit/audit-rules.js';
import { AUDITED_ENTITIES, CHANGE_KINDS } from '../../common/audit/audited-entities.js';
import { calendarDateSchema } from '../../common/calendar.js';
import { createPageQuerySchema, createPageSchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema } from '../../common/schemas.js';

const FIELD_NAMES = [...new Set(Object.values(AUDITED_ENTITIES).flatMap(({ fields }) => fields))];

const changeKindSchema = z.enum(CHANGE_KINDS).meta({ id: 'ChangeKind' });

export const changePageQuerySchema = createPageQuerySchema(
  z.object({ at: instantInputSchema, id: z.int() }),
);
export type ChangePageQuery = z.output<typeof changePageQuerySchema>;

export const changeQuerySchema = changePageQuerySchema.extend({
  staffId: idSchema.optional(),
  kind: changeKindSchema.optional(),
  from: calendarDateSchema.optional().describe("Inclusive, in the first location's time zone"),
  to: calendarDateSchema.optional().describe('Inclusive'),
});
export type ChangeQuery = z.output<typeof changeQuerySchema>;

const fieldChangeSchema = z
  .object({ name: z.enum(FIELD_NAMES), oldValue: z.unknown(), newValue: z.unknown() })
  .meta({
    id: 'FieldChange',
    description: "Each value is null, or has the type of the record's field",
  });

const changeEntrySchema = z
  .object({
    id: z.string(),
    at: instantSchema,
    authorType: z.enum(['staff', 'customer', 'system']),
    staffId: idSchema.nullable(),
    byName: z.string().nullable().describe("The staff member's name at the time of the change"),
    kind: changeKindSchema,
    entity: z.enum(Object.keys(AUDITED_ENTITIES)),
    action: z.enum(CHANGE_ACTIONS),
    subject: z.string().nullable(),
    fields: z.array(fieldChangeSchema),
    jobId: idSchema.nullable(),
    jobNumber: z.string().nullable(),
    customerId: idSchema.nullable(),
    customerName: z.string().nullable(),
  })
  .meta({ id: 'ChangeEntry' });
export type ChangeEntry = z.output<typeof changeEntrySchema>;

export const changePageSchema = createPageSchema(changeEntrySchema);

const changeAuthorSchema = z
  .object({ id: idSchema, name: z.string(), isFormer: z.boolean() })
  .meta({ id: 'ChangeAuthor' });
export type ChangeAuthor = z.output<typeof changeAuthorSchema>;

export const changeAuthorPageSchema = createPageSchema(changeAuthorSchema);
