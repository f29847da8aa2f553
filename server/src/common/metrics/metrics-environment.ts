import { z } from 'zod';

export const metricsEnvironmentSchema = z.object({
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
});

export interface MetricsAddress {
  host: string;
  port: number;
}

export function getMetricsAddress({
  METRICS_HOST: host,
  METRICS_PORT: port,
}: z.output<typeof metricsEnvironmentSchema>): MetricsAddress | undefined {
  return port === undefined ? undefined : { host, port };
}
