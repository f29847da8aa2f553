import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, nameSchema } from '../../common/schemas.js';
import { isLocationBookableSchema } from '../../garages/locations/locations.schemas.js';
import {
  deviceTimeZoneSchema,
  odometerSchema,
  odometerUnitSchema,
  vehicleSummarySchema,
} from '../vehicles/vehicles.schemas.js';

export const nextServiceInputSchema = z
  .object({ dueDate: calendarDateSchema.nullish(), dueOdometer: odometerSchema.nullish() })
  .meta({ id: 'NextServiceInput', description: 'An absent limit takes its default' });
export type NextServiceInput = z.output<typeof nextServiceInputSchema>;

export const servicePlanUpdateSchema = z
  .object({ nextService: nextServiceInputSchema.nullable() })
  .meta({ id: 'ServicePlanUpdate' });
export type ServicePlanUpdate = z.output<typeof servicePlanUpdateSchema>;

const dueLimitsSchema = z
  .object({ dueDate: z.string().nullable(), dueOdometer: z.number().nullable() })
  .meta({ id: 'DueLimits' });

export const jobReminderSchema = dueLimitsSchema
  .extend({ title: z.string().describe('The name of its service, or "Next service"') })
  .meta({ id: 'JobReminder' });
export type JobReminder = z.output<typeof jobReminderSchema>;

export const servicePlanSchema = z
  .object({
    odometer: z.number().describe('The reading at delivery, or odometerIn before it'),
    defaultDueDate: z.string().nullable().describe('Null for an interval without months'),
    defaultDistance: z.number().nullable().describe("The service interval, in the job's unit"),
    serviceName: z.string().nullable().describe('The service of nextService. Null by default.'),
    retainedReminder: jobReminderSchema
      .nullable()
      .describe(
        "An earlier job's reminder. With it, a delivery that names no limit sets no nextService.",
      ),
    nextService: dueLimitsSchema.nullable(),
    otherReminders: z
      .array(jobReminderSchema)
      .describe("Of the job's other services with an interval. Delivery always sets them."),
  })
  .meta({ id: 'ServicePlan' });
export type ServicePlan = z.output<typeof servicePlanSchema>;

export const reminderInputSchema = z
  .object({
    ...nextServiceInputSchema.shape,
    vehicleId: idSchema,
    title: nameSchema,
    repeatMonths: z.int().min(1).max(240).nullish(),
    repeatDistance: odometerSchema.min(1).nullish().describe("In the vehicle's unit"),
    timeZone: deviceTimeZoneSchema,
  })
  .meta({ id: 'ReminderInput' });
export type ReminderInput = z.output<typeof reminderInputSchema>;

export const reminderUpdateSchema = reminderInputSchema
  .omit({ vehicleId: true })
  .extend({
    status: z
      .enum(['done', 'dismissed', 'open'])
      .describe('done creates the next occurrence of a repeating reminder. open reverts either.'),
  })
  .partial()
  .meta({ id: 'ReminderUpdate', description: "A garage's reminder accepts only status" });
export type ReminderUpdate = z.output<typeof reminderUpdateSchema>;

export const reminderQuerySchema = createPageQuerySchema(nameSchema).extend({
  vehicleId: idSchema.optional(),
  isOpen: z.stringbool().optional().describe('True selects upcoming and due reminders'),
});
export type ReminderQuery = z.output<typeof reminderQuerySchema>;

export const reminderSchema = dueLimitsSchema
  .extend({
    id: idSchema,
    vehicleId: idSchema,
    vehicle: vehicleSummarySchema,
    title: z.string(),
    status: z.enum(['upcoming', 'due', 'done', 'dismissed']),
    odometerUnit: odometerUnitSchema,
    remainingDistance: z.number().nullable(),
    progress: z.number().describe("The elapsed share of a garage's service interval, 0 to 1"),
    repeatMonths: z.number().nullable(),
    repeatDistance: z.number().nullable(),
    canReopen: z.boolean().describe('The owner resolved it, and no later service replaces it'),
    garageName: z.string().nullable().describe("Null on the owner's own reminder"),
    locationId: idSchema.nullable(),
    isLocationBookable: isLocationBookableSchema,
  })
  .meta({ id: 'Reminder' });
export type Reminder = z.output<typeof reminderSchema>;

export const dueServiceSchema = reminderSchema
  .pick({
    vehicle: true,
    title: true,
    dueDate: true,
    dueOdometer: true,
    odometerUnit: true,
    remainingDistance: true,
  })
  .meta({ id: 'DueService' });
