import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';

export const insightsQuerySchema = z.object({
  locationId: idSchema.optional(),
  weekCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(52)
    .default(8)
    .describe('The length of the period, including the current week'),
});
export type InsightsQuery = z.output<typeof insightsQuerySchema>;

const metricSchema = z
  .object({
    value: z.number().nullable().describe('Null for an average over no jobs'),
    changePct: z
      .number()
      .nullable()
      .describe(
        'Against the previous period. Null when either value is null, or the previous is 0.',
      ),
  })
  .meta({ id: 'Metric' });
export type Metric = z.output<typeof metricSchema>;

const weeklyRevenueSchema = z
  .object({ startDate: z.iso.date(), revenue: z.number() })
  .meta({ id: 'WeeklyRevenue' });
export type WeeklyRevenue = z.output<typeof weeklyRevenueSchema>;

const topServiceSchema = z
  .object({ id: idSchema, name: z.string(), lineCount: z.number(), labourTotal: z.number() })
  .meta({ id: 'TopService' });
export type TopService = z.output<typeof topServiceSchema>;

const workloadSchema = z
  .object({
    mechanicId: idSchema.nullable().describe('Null for unassigned jobs'),
    mechanicName: z.string().nullable(),
    openJobCount: z.number(),
    labourHours: z.number(),
  })
  .meta({ id: 'MechanicWorkload' });
export type MechanicWorkload = z.output<typeof workloadSchema>;

export const insightsSchema = z
  .object({
    revenue: metricSchema,
    weeks: z.array(weeklyRevenueSchema).describe('Oldest first, including weeks without revenue'),
    completedJobCount: metricSchema,
    turnaroundHours: metricSchema,
    comebackCount: metricSchema,
    topServices: z.array(topServiceSchema),
    workloads: z.array(workloadSchema),
    unpaidBalance: z.number(),
  })
  .meta({ id: 'Insights' });
export type Insights = z.output<typeof insightsSchema>;
