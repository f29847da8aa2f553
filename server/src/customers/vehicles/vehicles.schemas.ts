import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { allowBlank, createTextSchema, idSchema, nameSchema } from '../../common/schemas.js';
import { isFixedOffset, isNamedTimeZone } from '../../common/time-zones/time-zone-rules.js';
import { MIN_MODEL_YEAR, normalizePlate } from './vehicle-rules.js';

export const odometerSchema = z.int().min(0).max(9_999_999);
export const odometerUnitSchema = z.enum(['km', 'mi']).meta({ id: 'OdometerUnit' });
export type OdometerUnit = z.output<typeof odometerUnitSchema>;

const bodyTypeSchema = z
  .enum(['sedan', 'hatchback', 'suv', 'pickup', 'van', 'motorcycle'])
  .meta({ id: 'BodyType' });
const paintColorSchema = z
  .enum(['silver', 'white', 'gray', 'black', 'blue', 'green', 'yellow', 'orange', 'red', 'brown'])
  .meta({ id: 'PaintColor' });

export const deviceTimeZoneSchema = nameSchema
  .refine(
    (timeZone) => isNamedTimeZone(timeZone) || isFixedOffset(timeZone),
    'Expected a time zone',
  )
  .optional()
  .describe("The zone in which the request's date applies. Defaults to UTC.");

export const vehicleInputSchema = z
  .object({
    plate: createTextSchema(20).min(1).overwrite(normalizePlate),
    make: nameSchema,
    model: nameSchema,
    year: z.int().min(MIN_MODEL_YEAR).describe('At most the current year + 1'),
    vin: allowBlank(createTextSchema(17).toUpperCase()),
    odometer: odometerSchema,
    odometerUnit: odometerUnitSchema
      .optional()
      .describe('Defaults to mi for staff at a location in the US or GB, and otherwise to km'),
    bodyType: bodyTypeSchema.nullish(),
    paintColor: paintColorSchema.nullish(),
  })
  .meta({ id: 'VehicleInput' });
export type VehicleInput = z.output<typeof vehicleInputSchema>;

/** A vehicle that is created for a booking has no reading yet. */
export type NewVehicle = Omit<VehicleInput, 'odometer'> & {
  odometer?: number;
  note?: string | null;
};

const odometerUnitChangeSchema = z.enum(['relabel', 'convert']).meta({
  id: 'OdometerUnitChange',
  description:
    "How a new odometerUnit applies to the caller's readings and reminders: relabel keeps their numbers, and convert (the default) their distances",
});
export type OdometerUnitChange = z.output<typeof odometerUnitChangeSchema>;

export const vehicleUpdateSchema = vehicleInputSchema
  .extend({ odometerUnitChange: odometerUnitChangeSchema })
  .partial()
  .meta({ id: 'VehicleUpdate' });
export type VehicleUpdate = z.output<typeof vehicleUpdateSchema>;

export const ownVehicleMergeSchema = z
  .object({ duplicateVehicleId: idSchema })
  .meta({ id: 'OwnVehicleMerge' });
export type OwnVehicleMerge = z.output<typeof ownVehicleMergeSchema>;

export const vehicleSummarySchema = z
  .object({
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.number(),
    bodyType: bodyTypeSchema.nullable(),
    paintColor: paintColorSchema.nullable(),
  })
  .meta({ id: 'VehicleSummary' });

export const vehicleSchema = vehicleSummarySchema
  .extend({
    id: idSchema,
    ownerUserId: idSchema.nullable(),
    garageCustomerId: idSchema.nullable(),
    vin: z.string().nullable(),
    note: z.string().nullable().describe("Visible only to staff. Null on an owner's row."),
    isArchived: z.boolean(),
    previousVehicleId: idSchema.nullish().describe("The seller's row. Null on an owner's row."),
    odometer: z.number().nullable(),
    odometerUnit: odometerUnitSchema,
    latestReading: z
      .object({ value: z.number(), unit: odometerUnitSchema })
      .nullish()
      .describe("This row's latest reading. After a merge, unit can differ from odometerUnit."),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.output<typeof vehicleSchema>;

export const vehicleQuerySchema = createPageQuerySchema(
  z.object({ plate: nameSchema, id: idSchema }),
);
export type VehicleQuery = z.output<typeof vehicleQuerySchema>;
