import { ApiError } from '../common/errors/api-error.js';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_ROW_COUNT = 50_000;
/** The header row and the title rows above it. */
export const MAX_HEADING_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 1000;
export const MAX_SHEET_COUNT = 200;

export function enforceLimit(count: number, limit: number, unit: string): void {
  if (count > limit) {
    throw new ApiError(
      'IMPORT_TOO_LARGE',
      `file exceeds the limit of ${limit} ${unit}: counted ${count}`,
    );
  }
}
