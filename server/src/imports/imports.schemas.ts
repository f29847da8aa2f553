import { z } from 'zod';
import { idSchema } from '../common/schemas.js';
import { serviceRecordInputSchema } from '../service-history/service-records.schemas.js';

export const MAX_PROBLEM_COUNT = 1000;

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
    'taxId',
    'paymentTermsDays',
    'plate',
    'make',
    'model',
    'year',
    'vin',
    'vehicleNote',
    'odometer',
    'odometerUnit',
    'sku',
    'qty',
    'cost',
    'price',
    'minQty',
    'barcode',
    'shelf',
    'location',
    'date',
    'description',
    'notes',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.output<typeof importFieldSchema>;

const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false).describe('true returns the result and writes nothing'),
  dateOrder: z.enum(['day_first', 'month_first']).optional().describe('Answers a question'),
  decimalSeparator: z.enum(['point', 'comma']).optional().describe('Answers a question'),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export const garageImportQuerySchema = importOptionsSchema.extend({ locationId: idSchema });
export type GarageImportQuery = z.output<typeof garageImportQuerySchema>;

export const logImportQuerySchema = importOptionsSchema.extend({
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

const importProblemSchema = z
  .object({
    line: z.number().describe('The row number that a spreadsheet program shows'),
    cause: z.enum([
      'missing',
      'invalid',
      'too_long',
      'out_of_range',
      'too_many_decimals',
      'future_date',
      'duplicate',
      'extra_cells',
      'unclosed_quote',
    ]),
    field: importFieldSchema.optional().describe('Absent for a problem of the whole row'),
    value: z.string(),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.output<typeof importProblemSchema>;

const importQuestionSchema = z
  .object({
    parameter: z.enum(['dateOrder', 'decimalSeparator']).describe('The query parameter to send'),
    line: z.number(),
    value: z.string(),
    options: z.array(z.object({ answer: z.string(), result: z.union([z.string(), z.number()]) })),
  })
  .meta({ id: 'ImportQuestion' });
export type ImportQuestion = z.output<typeof importQuestionSchema>;

export const importResultSchema = z
  .object({
    columns: z.array(importColumnSchema),
    ignoredColumns: z.array(z.string()),
    questions: z.array(importQuestionSchema).describe('Each must be answered before the import'),
    problems: z.array(importProblemSchema).describe(`The first ${MAX_PROBLEM_COUNT}`),
    rejectedRowCount: z.number(),
    createdCount: z.number().describe('New customers, parts or log entries'),
    createdVehicleCount: z.number().optional(),
    existingCount: z.number().describe('Records that already exist, and stay unchanged'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;
