import { z } from 'zod';
import type { ErrorCode } from '../errors/error-codes.js';

export type WorkKind = 'imports' | 'pdfs' | 'images';

/** The concurrent operations of each kind in one process. A tenant occupies at most one slot. */
export const WORK_SLOT_COUNT = 2;

interface WorkLimit {
  /** Running and waiting operations in one process. Each holds its input in memory. */
  maxTenantOperationCount: number;
  maxOperationCount: number;
  errorCode: ErrorCode;
}

export const WORK_LIMITS: Record<WorkKind, WorkLimit> = {
  imports: { maxTenantOperationCount: 4, maxOperationCount: 10, errorCode: 'IMPORT_LIMIT' },
  pdfs: { maxTenantOperationCount: 16, maxOperationCount: 64, errorCode: 'PDF_LIMIT' },
  // The app's queue retries a photo after a 503, and treats every 4xx as final.
  images: { maxTenantOperationCount: 12, maxOperationCount: 32, errorCode: 'SERVICE_UNAVAILABLE' },
};

const rateSchema = z.coerce.number().int().positive();

export const workRatesEnvironmentSchema = z.object({
  IMPORTS_PER_MINUTE: rateSchema.default(30),
  PDFS_PER_MINUTE: rateSchema.default(60),
  IMAGES_PER_MINUTE: rateSchema.default(120),
});
