import { lightFormat } from 'date-fns/lightFormat';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getDecimalSeparator, getDeviceCountryCode } from '@/lib/locale';
import type { operations, Vehicle } from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';

const EXPORT_BODY_TIMEOUT_MS = 10 * 60_000;

export type ExportKind = operations['exportRecords']['parameters']['path']['kind'];

export interface ExportFilter {
  locationId: string | undefined;
  range: { from: string; to: string } | undefined;
}

/** The CSV convention that a spreadsheet in the device's region expects. */
export function getCsvOptions(): { decimalSeparator: 'point' | 'comma' } {
  return { decimalSeparator: getDecimalSeparator() === ',' ? 'comma' : 'point' };
}

export function useExportFile(kind: ExportKind, { locationId, range }: ExportFilter): ApiFile {
  const today = lightFormat(useCurrentTime(), 'yyyy-MM-dd');
  const dateSuffix = range ? `${range.from}-to-${range.to}` : today;
  return useApiFile(
    { name: `${kind}-${dateSuffix}.csv`, mimeType: 'text/csv' },
    (api) =>
      api.GET('/exports/{kind}', {
        params: { path: { kind }, query: { locationId, ...range, ...getCsvOptions() } },
        parseAs: 'arrayBuffer',
      }),
    EXPORT_BODY_TIMEOUT_MS,
  );
}

export function useHistoryPdf({ id, plate }: Vehicle): ApiFile {
  const name = `service-history-${plate.normalize('NFD').replace(/[^A-Z0-9]/g, '')}.pdf`;
  return useApiFile({ name, mimeType: 'application/pdf' }, (api) =>
    api.GET('/me/vehicles/{id}/history/pdf', {
      params: { path: { id }, query: { countryCode: getDeviceCountryCode() } },
      parseAs: 'arrayBuffer',
    }),
  );
}
