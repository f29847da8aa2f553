import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import {
  allowBlank,
  createTextSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
} from '../../common/schemas.js';
import { isNamedTimeZone } from '../../common/time-zones/time-zone-rules.js';
import { locationTaxesSchema, locationTaxSchema } from '../../pricing/pricing-settings.schemas.js';
import { hasOverlappingPeriods } from './opening-hours-rules.js';

/** Abbreviations such as EST are refused, because they can be offsets without daylight saving time. */
function isIanaTimeZone(timeZone: string): boolean {
  return isNamedTimeZone(timeZone) && (timeZone === 'UTC' || timeZone.includes('/'));
}

const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

const closingTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected an HH:mm time up to 24:00')
  .overwrite((time) => (time === '00:00' ? '24:00' : time))
  .describe('Midnight is 24:00, and 00:00 is stored as 24:00');

const openingPeriodSchema = z
  .object({
    weekday: z.int().min(1).max(7).describe('1 is Monday'),
    opensAt: timeOfDaySchema,
    closesAt: closingTimeSchema,
  })
  .refine((period) => period.opensAt < period.closesAt, {
    path: ['closesAt'],
    message: 'Must be after opensAt',
  });

export const resolvedPeriodSchema = z
  .object({
    ...openingPeriodSchema.shape,
    openUntil: closingTimeSchema.describe('The closesAt of the last adjoining period'),
  })
  .meta({ id: 'ResolvedPeriod' });

export const locationInputSchema = z
  .object({
    name: nameSchema,
    address: nameSchema,
    town: nameSchema,
    localityId: z
      .int()
      .optional()
      .describe('The id of a GET /geocoding suggestion, which selects among towns of one name'),
    postcode: allowBlank(createTextSchema(20)),
    countryCode: z
      .string()
      .toUpperCase()
      .refine((code): boolean => isSupportedCountry(code), 'Expected an ISO 3166-1 alpha-2 code'),
    phone: allowBlank(phoneInputSchema),
    timeZone: nameSchema.refine(isIanaTimeZone, 'Expected an IANA time zone').optional(),
    lat: z.number().min(-90).max(90).optional(),
    lng: z.number().min(-180).max(180).optional(),
    slotMinutes: z.int().min(5).max(480),
    bays: z.int().min(1).max(100),
    hours: z
      .array(openingPeriodSchema)
      .min(1)
      .max(28, { abort: true })
      .refine((periods) => !hasOverlappingPeriods(periods), 'Periods of one weekday overlap'),
    closureDates: z.array(calendarDateSchema).max(366).optional(),
    taxes: locationTaxesSchema.nullable().optional(),
  })
  .meta({ id: 'LocationInput' });
export type LocationInput = z.output<typeof locationInputSchema>;

export const locationUpdateSchema = locationInputSchema.partial().meta({ id: 'LocationUpdate' });
export type LocationUpdate = z.output<typeof locationUpdateSchema>;

export const locationSchema = z
  .object({
    id: idSchema,
    garageId: idSchema,
    name: z.string(),
    address: z.string(),
    town: z.string(),
    region: z.string().nullable().describe('Of the geocoded town or postcode'),
    postcode: z.string().nullable(),
    countryCode: z.string(),
    phone: z.string().nullable(),
    timeZone: z.string(),
    lat: z.number(),
    lng: z.number(),
    slotMinutes: z.number(),
    bays: z.number(),
    hours: z.array(openingPeriodSchema),
    closureDates: z.array(z.string()).describe('Sorted YYYY-MM-DD dates without opening hours'),
    taxes: z
      .array(locationTaxSchema)
      .nullable()
      .describe("Null applies the garage's tax to every line kind"),
    isArchived: z.boolean(),
  })
  .meta({ id: 'Location' });
export type Location = z.output<typeof locationSchema>;

export const isLocationBookableSchema = z
  .boolean()
  .describe('False unless locationId is an active location of an open garage');

export const timeZoneQuerySchema = locationInputSchema.pick({ countryCode: true });
export type TimeZoneQuery = z.output<typeof timeZoneQuerySchema>;

export const timeZoneSchema = z
  .object({ id: z.string().describe('The IANA name') })
  .meta({ id: 'TimeZone' });
export type TimeZone = z.output<typeof timeZoneSchema>;
