import { z } from 'zod';
import { createTextSchema, idSchema } from '../common/schemas.js';
import { serviceRecordInputSchema } from '../service-history/service-records.schemas.js';

export const MAX_PROBLEM_COUNT = 1000;

export const importKindSchema = z.enum(['customers', 'parts', 'log_entries', 'service_history']);
export type ImportKind = z.output<typeof importKindSchema>;

export const importFieldSchema = z
  .enum([
    'name',
    'firstName',
    'middleName',
    'lastName',
    'company',
    'phone',
    'alternatePhone',
    'email',
    'address',
    'isSmsRefused',
    'isTaxExempt',
    'isArchived',
    'taxId',
    'paymentTermsDays',
    'plate',
    'make',
    'model',
    'year',
    'vin',
    'vehicleNote',
    'isVehicleArchived',
    'odometer',
    'odometerUnit',
    'sku',
    'variation',
    'qty',
    'cost',
    'price',
    'minQty',
    'barcode',
    'shelf',
    'location',
    'date',
    'nextDueDate',
    'documentNumber',
    'total',
    'description',
    'notes',
    'vehicle',
    'recordType',
    'currency',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.output<typeof importFieldSchema>;

const columnAssignmentsSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.partialRecord(importFieldSchema, z.union([z.string(), z.array(z.string()), z.null()])));

const importOptionsSchema = z.object({
  columns: columnAssignmentsSchema
    .optional()
    .describe(
      'JSON that overrides the proposed columns. It maps a field to a header, to several headers, or to null for no column: {"price":"Header","cost":null}',
    ),
  sheet: z.string().optional().describe('One of `sheets`. Defaults to the best match.'),
  dryRun: z.stringbool().default(false).describe('true returns the result and writes nothing'),
  dateOrder: z.enum(['day_first', 'month_first']).optional().describe('Answers a question'),
  decimalSeparator: z.enum(['point', 'comma']).optional().describe('Answers a question'),
});
export type ImportOptions = z.output<typeof importOptionsSchema> & { vehicle?: string };

export const garageImportQuerySchema = importOptionsSchema.extend({ locationId: idSchema });
export type GarageImportQuery = z.output<typeof garageImportQuerySchema>;

export const partImportQuerySchema = garageImportQuerySchema.extend({
  shouldUpdateExisting: z
    .stringbool()
    .default(false)
    .describe('true updates the price and cost of existing parts'),
});
export type PartImportQuery = z.output<typeof partImportQuerySchema>;

export const logImportQuerySchema = importOptionsSchema.extend({
  vehicle: createTextSchema(4000).optional().describe('Answers a question'),
  timeZone: serviceRecordInputSchema.shape.timeZone,
  currency: serviceRecordInputSchema.shape.currency.describe(
    'Applies when the vehicle has no record yet. Defaults to USD.',
  ),
});
export type LogImportQuery = z.output<typeof logImportQuerySchema>;

const importColumnSchema = z
  .object({
    header: z.string(),
    field: importFieldSchema,
    sampleValue: z.string().describe("The column's first value"),
  })
  .meta({ id: 'ImportColumn' });

const importHeaderSchema = z
  .object({
    header: z.string().describe('Unique in its sheet'),
    sampleValues: z.array(z.string()).describe("The column's first distinct values"),
  })
  .meta({ id: 'ImportHeader' });

const importAssignmentSchema = z
  .object({
    field: importFieldSchema,
    headers: z.array(z.string()).describe('The assigned or proposed columns. Empty for none.'),
    isRequired: z.boolean().describe('No row can be read unless this field has a column'),
    isMultiColumn: z.boolean().describe('The field accepts several columns'),
    isPending: z
      .boolean()
      .describe('The import waits until `columns` has a header or, unless required, null for it'),
  })
  .meta({ id: 'ImportAssignment' });
export type ImportAssignment = z.output<typeof importAssignmentSchema>;

const importProblemSchema = z
  .object({
    line: z.number().describe('The row number that a spreadsheet program shows'),
    cause: z.enum([
      'missing',
      'invalid',
      'too_long',
      'out_of_range',
      'scientific_notation',
      'shared_phone',
      'future_date',
      'unknown_vehicle',
      'ambiguous_vehicle',
      'duplicate',
      'extra_cells',
      'unclosed_quote',
    ]),
    field: importFieldSchema.optional().describe('Absent for a problem of the whole row'),
    value: z.string(),
    isRowRejected: z.boolean().describe('false if the rest of the row is imported'),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.output<typeof importProblemSchema>;

const importQuestionSchema = z
  .object({
    parameter: z
      .enum(['dateOrder', 'decimalSeparator', 'vehicle'])
      .describe('The query parameter to send'),
    line: z.number(),
    value: z.string(),
    options: z.array(z.object({ answer: z.string(), result: z.union([z.string(), z.number()]) })),
  })
  .meta({ id: 'ImportQuestion' });
export type ImportQuestion = z.output<typeof importQuestionSchema>;

export const importResultSchema = z
  .object({
    sheet: z.string().describe('The sheet or section that was read. Empty for a plain CSV file.'),
    sheets: z.array(z.string()).describe('All sheets or sections of the file'),
    rowCount: z
      .number()
      .describe('The rows to read. 0 while a required column or the vehicle is not chosen.'),
    headers: z.array(importHeaderSchema).describe('All columns of the sheet'),
    fields: z.array(importAssignmentSchema).describe('All fields of the importer'),
    columns: z.array(importColumnSchema),
    ignoredColumns: z.array(z.string()),
    questions: z.array(importQuestionSchema).describe('Each must be answered before the import'),
    problems: z.array(importProblemSchema).describe(`The first ${MAX_PROBLEM_COUNT}`),
    rejectedRowCount: z.number(),
    excludedRowCount: z.number().optional().describe('Rows of another vehicle or record type'),
    updatedCount: z.number().optional().describe('Existing parts with a new price or cost'),
    createdCount: z.number().describe('New customers, parts or log entries'),
    createdVehicleCount: z.number().optional(),
    existingCount: z.number().describe('Records that already exist, and stay unchanged'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;
