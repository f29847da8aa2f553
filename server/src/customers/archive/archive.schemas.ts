import { z } from 'zod';

export const archiveStateSchema = z
  .object({ isArchived: z.boolean().describe('false restores the record') })
  .meta({ id: 'ArchiveState' });
export type ArchiveState = z.output<typeof archiveStateSchema>;

/** The customer `customerId`, or its vehicle `vehicleId`. */
export interface ArchiveTarget {
  customerId: string;
  vehicleId?: string;
}
